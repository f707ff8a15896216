from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.environment import DevEnvironment
from dev.factories import (
    create_draft_content,
    create_friend_recipient,
    create_onboarded_user,
    create_sent_letter,
    create_text_element,
)
from dev.sample_data import gallery_texts as texts
from dev.sample_data.markup import create_rich_text_element
from dev.sample_data.media import Scene, create_handwriting_element, create_photo_element
from dev.sample_data.people import SamplePeople
from waxwing.gallery.models import Comment, Follow, GalleryPost, PostLike
from waxwing.gallery.publishing import publish_letter
from waxwing.gallery.schemas import PostInput
from waxwing.letters.elements import Element
from waxwing.letters.models import RecipientKind
from waxwing.letters.schemas import Recipient
from waxwing.letters.service import mark_opened
from waxwing.letters.stationery import Paper, Stamp
from waxwing.moderation.curation import add_historical_letter
from waxwing.moderation.models import ReportReason, ReportTargetType
from waxwing.moderation.reports import create_report
from waxwing.moderation.schemas import ReportInput
from waxwing.users.models import Role, User

GALLERY_RECIPIENT = Recipient(kind=RecipientKind.OPEN, id=None, name="")


def create_titled_text(text: str) -> Element:
    """Return a text element whose first line is a heading."""
    return create_rich_text_element(*f"# {text}".splitlines())


async def create_open_post(
    session: AsyncSession, author: User, elements: list[Element], stamp: Stamp, paper: Paper, sent_at: datetime
) -> GalleryPost:
    content = create_draft_content(GALLERY_RECIPIENT, elements, stamp=stamp, paper=paper)
    letter = await create_sent_letter(session, author.id, content, sent_at)
    return (await session.scalars(select(GalleryPost).filter_by(letter_id=letter.id))).one()


def add_likes(session: AsyncSession, post: GalleryPost, readers: list[User]) -> None:
    session.add_all(PostLike(post_id=post.id, user_id=reader.id) for reader in readers)
    post.like_count += len(readers)


def add_comment(session: AsyncSession, post: GalleryPost, author: User, text: str) -> Comment:
    post.comment_count += 1
    created_at = post.published_at + timedelta(minutes=25 * post.comment_count)
    comment = Comment(post_id=post.id, author_id=author.id, text=text, created_at=created_at)
    session.add(comment)
    return comment


async def seed_gallery(environment: DevEnvironment, people: SamplePeople) -> None:
    """Robin is the test moderator. Rex has written what is in the moderation queue."""
    now = environment.clock.now()
    ferry_elements: list[Element] = [
        create_titled_text(texts.FERRY_LETTER),
        await create_photo_element(environment, people.amara.id, Scene.NIGHT, "The same crossing, with a ticket"),
        await create_handwriting_element(environment, people.amara.id, "— Amara"),
    ]
    async with environment.context.session_factory.begin() as session:
        robin = await create_onboarded_user(session, "Robin", now - timedelta(days=700), email="robin@example.com")
        robin.role = Role.MODERATOR
        rex = await create_onboarded_user(session, "Rex", now - timedelta(days=1), email="rex@example.com")
        readers = [people.mei, people.jonas, people.sam, people.noor, people.dad, robin, people.lena, people.amara]

        async def publish_text(author: User, text: str, stamp: Stamp, paper: Paper, age_hours: int) -> GalleryPost:
            sent_at = now - timedelta(hours=age_hours)
            return await create_open_post(session, author, [create_titled_text(text)], stamp, paper, sent_at)

        ferry_post = await create_open_post(
            session, people.amara, ferry_elements, Stamp.MOON, Paper.AIRMAIL, now - timedelta(days=2)
        )
        bus_post = await publish_text(people.sam, texts.BUS_LETTER, Stamp.TRAIN, Paper.RULED, 3)
        noodle_post = await publish_text(people.mei, texts.NOODLE_LETTER, Stamp.LANTERN, Paper.BLOSSOM, 20)
        swimming_post = await publish_text(people.noor, texts.SWIMMING_LETTER, Stamp.WHALE, Paper.CREAM, 130)
        flat_post = await publish_text(people.lena, texts.FLAT_LETTER, Stamp.TEAPOT, Paper.KRAFT, 24 * 45)
        advert_post = await publish_text(rex, texts.ADVERT_LETTER, Stamp.SUNSET, Paper.CREAM, 6)
        bicycle_post = await publish_bicycle_letter(environment, session, people, now - timedelta(days=60))
        orchard_post = await add_historical_letter(session, robin.id, texts.ORCHARD_LETTER, now - timedelta(days=7))
        keeper_post = await add_historical_letter(session, robin.id, texts.LIGHTHOUSE_LETTER, now - timedelta(days=70))
        for post in (ferry_post, flat_post, bicycle_post):
            post.curated_at = post.published_at

        liked_posts = [ferry_post, orchard_post, keeper_post, flat_post, bicycle_post, noodle_post, swimming_post]
        for index, post in enumerate(liked_posts):
            add_likes(session, post, readers[: len(liked_posts) - index])
        add_comment(session, ferry_post, people.jonas, "I worked two summers on a ferry. They remember you.")
        add_comment(session, ferry_post, people.mei, "Keep the mug. Send them a recording instead.")
        add_comment(session, ferry_post, people.amara, "Posted one this morning. Bach, and a new mug.")
        add_comment(session, orchard_post, people.sam, "I need to know what became of the goat.")
        add_comment(session, flat_post, people.noor, "I’m going to leave one of these when I move.")
        rude_comment = add_comment(session, swimming_post, rex, "Thirty-four and you can’t swim? Embarrassing.")
        add_comment(session, bus_post, people.dad, "Good advice for most things.")
        session.add_all(Follow(follower_id=people.lena.id, author_id=user.id) for user in (people.amara, people.mei))
        session.add_all(Follow(follower_id=user.id, author_id=people.amara.id) for user in (people.sam, people.noor))
        await session.flush()

        await seed_reports(session, people, advert_post.id, rude_comment.id, now - timedelta(hours=2))


async def publish_bicycle_letter(
    environment: DevEnvironment, session: AsyncSession, people: SamplePeople, sent_at: datetime
) -> GalleryPost:
    elements: list[Element] = [create_text_element(texts.BICYCLE_LETTER)]
    content = create_draft_content(create_friend_recipient(people.lena), elements, stamp=Stamp.KITE)
    letter = await create_sent_letter(session, people.dad.id, content, sent_at)
    await mark_opened(session, people.lena.id, letter.id, sent_at)
    post_input = PostInput(
        title="On letting go of the saddle", note="My daughter said that others might like this one."
    )
    return await publish_letter(environment.context, session, people.dad, letter.id, post_input, sent_at)


async def seed_reports(
    session: AsyncSession, people: SamplePeople, post_id: UUID, comment_id: UUID, now: datetime
) -> None:
    post = {"target_type": ReportTargetType.POST, "target_id": post_id}
    comment = {"target_type": ReportTargetType.COMMENT, "target_id": comment_id}
    reports = [
        (people.mei, {**post, "reason": ReportReason.SPAM, "details": "He’s asking people for money."}),
        (people.jonas, {**post, "reason": ReportReason.SPAM}),
        (people.sam, {**post, "reason": ReportReason.OTHER}),
        (people.noor, {**comment, "reason": ReportReason.HARASSMENT}),
    ]
    for reporter, report in reports:
        await create_report(session, reporter.id, ReportInput.model_validate(report), now)
