@font-face { font-family: Newsreader; src: url(fonts/serif.ttf); font-display: swap; }
@font-face { font-family: Newsreader; src: url(fonts/serif_italic.ttf); font-style: italic; font-display: swap; }
@font-face { font-family: Newsreader; src: url(fonts/serif_bold.ttf); font-weight: 700; font-display: swap; }
@font-face { font-family: Plex; src: url(fonts/sans.ttf); font-weight: 400 700; font-display: swap; }
@font-face { font-family: Caveat; src: url(fonts/script.ttf); font-display: swap; }

:root { --ink: #1c222b; --muted: #59616c; --blue: #234a70; --line: #e0d9ca; }
* { box-sizing: border-box; margin: 0; }
body { background: #f1eadc; color: var(--ink); font: 15px/22px Plex, system-ui, sans-serif; overflow-wrap: anywhere; }
a { color: var(--blue); }
h1 { font: 400 32px/38px Newsreader, serif; }
footer { padding: 32px 20px; color: var(--muted); font-size: 13px; text-align: center; }
footer strong { color: var(--blue); font: 400 19px/25px Newsreader, serif; margin-right: 4px; }
footer em { font: italic 15px/25px Newsreader, serif; }
.overline { font-size: 11px; letter-spacing: 1px; text-transform: uppercase; }
.caption { padding: 16px 8px; }
.hint { color: var(--muted); font-size: 13px; line-height: 18px; }

/* The envelope */
.cover { display: grid; place-content: center; justify-items: center; gap: 8px; min-height: 100svh; padding: 32px 24px; overflow: hidden; background: radial-gradient(circle, #2a5278, #172c46 75%); color: #fff; text-align: center; }
.cover p { max-width: 340px; color: #d5e1ee; }
.envelope { position: relative; width: min(84vw, 380px); aspect-ratio: 300 / 204; margin: 44px 0; rotate: -3deg; perspective: 900px; box-shadow: 0 20px 40px #0005; }
.envelope > img { position: absolute; top: 0; left: 0; width: 100%; }
.envelope .front { z-index: 2; }
.envelope .flap { z-index: 3; transform-origin: top; }
.folded-sheet { position: absolute; inset: 6% 7%; z-index: 1; border-radius: 3px; }
.seal { position: absolute; top: 53%; left: 50%; z-index: 4; width: 24%; padding: 0; border: 0; background: none; translate: -50% -50%; }
.seal img { display: block; width: 100%; }
button.seal { cursor: pointer; }
.opening .seal { animation: break-seal 0.4s forwards; }
.opening .flap { animation: lift-flap 0.5s 0.3s forwards; }
.opening .folded-sheet { animation: slide-out 0.7s 0.8s ease-out forwards; }
@keyframes break-seal { to { scale: 1.3; opacity: 0; } }
@keyframes lift-flap { to { z-index: 0; transform: rotateX(180deg); } }
@keyframes slide-out { to { translate: 0 -65%; } }
@keyframes fade-in { from { opacity: 0; } }

/* The letter */
.letter { max-width: 600px; margin: 0 auto; padding: 0 12px; outline: none; animation: fade-in 0.5s; }
.letter .hint { padding: 0 20px; text-align: center; }
.sheet { min-height: 60vh; padding: 22px clamp(24px, 8%, 48px) 40px; border-radius: 3px; background-size: 100% auto; box-shadow: 0 1px 2px #3c28141f, 0 8px 20px #3c281414; font: 18px/29px Newsreader, serif; }
.sheet p, .sheet h2, .sheet blockquote { min-height: 29px; white-space: pre-wrap; }
.sheet h2 { margin: 4px 0; font-size: 24px; font-weight: 400; }
.sheet blockquote { padding-left: 14px; border-left: 2px solid #ae342b; color: #454d58; }
.bold { font-weight: 700; }
.italic { font-style: italic; }
.underline { text-decoration: underline; }
.strikethrough { text-decoration: line-through; }
.underline.strikethrough { text-decoration: underline line-through; }
.postage { display: flex; justify-content: flex-end; margin-bottom: 8px; }
.stamp { width: 52px; filter: drop-shadow(0 1px 1.5px #3c281466); }
.postmark { position: relative; z-index: 1; width: 112px; height: 60px; margin-right: -12px; }
.postmark time { position: absolute; top: 19px; left: 54px; width: 56px; color: var(--muted); font: 9px/11px Plex, sans-serif; text-align: center; text-transform: uppercase; rotate: -8deg; }
figure { margin: 20px 0; padding: 6px; background: #fff; box-shadow: 0 1px 5px #3c281440; rotate: -1deg; }
figure:nth-of-type(even) { rotate: 1deg; }
figure img, audio, video { display: block; width: 100%; }
figcaption:not(:empty) { padding: 6px 8px 2px; color: var(--blue); font: 24px/30px Caveat, cursive; }
audio, video { margin: 20px 0; }
video { max-height: 70vh; border-radius: 12px; background: var(--ink); }
.handwriting { display: block; max-width: 100%; margin: 16px 0; }
.sticker { width: 88px; margin: 8px 8px 0 0; }
.button { display: block; margin: 24px 8px 12px; padding: 14px; border-radius: 999px; background: var(--blue); color: #fff; text-align: center; text-decoration: none; }

/* The export */
.archive { max-width: 640px; margin: 0 auto; padding: 32px 20px 0; }
.archive h1 { color: var(--blue); }
.archive .overline { margin-top: 32px; color: var(--muted); }
.archive .caption { padding-left: 0; }
.row { display: flex; gap: 14px; padding: 14px 0; border-bottom: 1px solid var(--line); color: inherit; text-decoration: none; }
.row .stamp { width: 44px; }
.row > span { flex: 1; min-width: 0; }
.row time { color: var(--muted); font-size: 13px; }
.excerpt { display: block; overflow: hidden; color: var(--muted); font: 17px/24px Newsreader, serif; text-overflow: ellipsis; white-space: nowrap; }
.entry { padding: 16px 0; border-bottom: 1px solid var(--line); }
.entry p:not(.hint) { font: 18px/29px Newsreader, serif; white-space: pre-wrap; }
