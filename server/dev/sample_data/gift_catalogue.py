import asyncio
from functools import cache
from pathlib import Path

from fpdf import FPDF

from dev.environment import DevEnvironment
from dev.sample_data.media import ingest_bytes
from waxwing.gifts.catalogue import NewGift, add_gift
from waxwing.gifts.models import Gift
from waxwing.printing.page_images import render_page_images

PICTURE_DIRECTORY = Path(__file__).with_name("gift_pictures")
PICTURE_WIDTH_PIXELS = 640

SAMPLE_GIFTS = [
    NewGift(
        sku="beeswax-candles",
        name_en="Beeswax candles",
        name_zh="蜂蜡蜡烛",
        description_en="Two hand-rolled pillars that smell faintly of honey and burn for thirty evenings.",
        description_zh="两支手卷蜂蜡烛，带着淡淡蜜香，能点亮三十个夜晚。",
        price_cents=5800,
    ),
    NewGift(
        sku="jasmine-tea",
        name_en="Jasmine tea",
        name_zh="茉莉花茶",
        description_en="100 g of spring green tea, scented five times with fresh blossom, in a tin worth keeping.",
        description_zh="100 克春茶，以鲜茉莉窨制五次，装在值得留下的茶罐里。",
        price_cents=6800,
    ),
    NewGift(
        sku="wool-socks",
        name_en="Wool socks",
        name_zh="羊毛袜",
        description_en="Thick merino with a heart on each ankle. One size fits most cold feet.",
        description_zh="厚实的美利奴羊毛，脚踝各织一颗心。均码，专治怕冷的脚。",
        price_cents=7900,
    ),
    NewGift(
        sku="wax-seal-set",
        name_en="Wax seal set",
        name_zh="火漆印章套装",
        description_en="A brass heart seal, three sticks of red wax and ten envelopes. A hint to write back.",
        description_zh="黄铜心形印章、三支红火漆和十只信封，悄悄提醒对方回信。",
        price_cents=8800,
    ),
    NewGift(
        sku="mooncakes",
        name_en="Mooncakes",
        name_zh="月饼礼盒",
        description_en="Four lotus-seed cakes in a red box, for those who share a moon but not a table.",
        description_zh="四枚莲蓉月饼，装在红色礼盒里。不能同桌，也能共赏一轮月。",
        price_cents=9800,
    ),
    NewGift(
        sku="tulips",
        name_en="Tulips in a jug",
        name_zh="郁金香与陶壶",
        description_en="Five stems, sent in bud so that they open at home, with a blue stoneware jug.",
        description_zh="五枝含苞寄出的郁金香，到家正好盛开，配一只蓝色陶壶。",
        price_cents=12800,
    ),
    NewGift(
        sku="fountain-pen",
        name_en="Pen and ink",
        name_zh="钢笔与墨水",
        description_en="A red fountain pen with a fine nib, and a bottle of midnight-blue ink.",
        description_zh="一支红色细尖钢笔，配一瓶午夜蓝墨水。",
        price_cents=16800,
    ),
    NewGift(
        sku="music-box",
        name_en="Music box",
        name_zh="八音盒",
        description_en="Turn the handle of the walnut box, and a small waxwing circles to a lullaby.",
        description_zh="摇动胡桃木盒的手柄，一只小太平鸟便随着摇篮曲旋转。",
        price_cents=19900,
    ),
]


@cache
def render_picture(sku: str) -> bytes:
    """Return the gift's SVG as a JPEG, by way of a PDF, since the server has no SVG rasteriser."""
    pdf = FPDF(format=(100, 100))
    pdf.add_page()
    pdf.image(PICTURE_DIRECTORY / f"{sku}.svg", 0, 0, pdf.w)
    return render_page_images(bytes(pdf.output()), range(1), PICTURE_WIDTH_PIXELS)[0]


async def create_sample_gift(environment: DevEnvironment, new_gift: NewGift) -> Gift:
    media = await ingest_bytes(environment, None, render_picture(new_gift.sku))
    async with environment.context.session_factory.begin() as session:
        return await add_gift(session, new_gift, media.key, environment.clock.now())


async def seed_gift_catalogue(environment: DevEnvironment) -> dict[str, Gift]:
    """Return the sample gifts by SKU."""
    gifts = await asyncio.gather(*(create_sample_gift(environment, new_gift) for new_gift in SAMPLE_GIFTS))
    return {gift.sku: gift for gift in gifts}
