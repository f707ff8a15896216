"""The letters of the sample gallery. The writers and sources of the historical ones are invented."""

from waxwing.gallery.schemas import HistoricalLetterInput
from waxwing.letters.stationery import Stamp

FERRY_LETTER = """To the night ferry crew
You will not remember me. I was the one with the cello and no ticket, and you let me sit by the engine where it was \
warm.
Somebody brought tea in a mug with a puffin on it. Nobody asked why I was crossing at midnight, or why with a cello.
I got into the conservatoire. I still owe you the fare, and the mug is on my desk. I am sorry about the mug."""

BUS_LETTER = """To a stranger on the 38
You saw me rehearsing for an interview and said, without looking up from your crossword, “Slower.”
I went slower. I start on Monday. Seven down was “almanac”, by the way. I thought of it at the next stop."""

FLAT_LETTER = """To the next tenant
The kitchen window sticks unless you lift it first. The light is best at four. Mrs Okafor downstairs will say that she \
does not want soup, and she does.
I was very happy here. I hope it is catching."""

NOODLE_LETTER = """写给巷口的面馆
加班到十一点的那些晚上，只有你的灯还亮着。你从不问我为什么总是一个人，只是每次都多卧一个蛋。
下个月我就要搬走了。谢谢你，让这座城市有过一点家的味道。"""

SWIMMING_LETTER = """To everyone learning late
I am thirty-four and this week I swam my first width, between two six-year-olds who gave me notes.
It turns out that nobody is watching. Go and be bad at something."""

BICYCLE_LETTER = """You asked how I knew when to let go of the saddle. I didn’t. My back gave out by the postbox, and \
you simply carried on without me.
I have thought since that most of being a parent went that way."""

ADVERT_LETTER = """Double your savings by Friday
My cousin has a system. Send me a friend request and a small envelope, and I will explain everything."""

ORCHARD_LETTER = HistoricalLetterInput(
    title="The orchard is ours",
    author_name="Edda Lindqvist",
    year=1962,
    source="From a family album",
    stamp=Stamp.PLUM,
    text="""We signed this morning. It has forty trees, a roof that lets in the stars, and room for you whenever you \
want it.
Nils has already named the goat. I have told him that we do not own a goat. He says that the goat came with the deeds.
Bring boots, and Mother’s big pan. The plums will not wait for us to learn what we are doing.
Your sister, Edda""",
)

LIGHTHOUSE_LETTER = HistoricalLetterInput(
    title="Nothing to report but the birds",
    author_name="Tobias Wray",
    year=1911,
    source="A keeper’s papers",
    stamp=Stamp.LIGHTHOUSE,
    text="""The relief boat is nine days late, so you will get three letters at once. Read this one last, as it is the \
most cheerful.
On Tuesday some two hundred waxwings came down on the rail, too tired to be afraid of me. I gave them the last of your \
dried apple. I trust you will think it well spent.
I light the lamp at ten past four. If you look north then, we are doing something together.""",
)
