const OPENING_DURATION_MS = 1500;

const cover = document.querySelector('.cover');
const letter = document.querySelector('.letter');

function showLetter() {
  cover.remove();
  letter.hidden = false;
  letter.focus({ preventScroll: true });
}

function breakSeal(event) {
  event.stopPropagation();
  navigator.sendBeacon(cover.dataset.openUrl);
  cover.classList.add('opening');
  cover.addEventListener('click', showLetter);
  setTimeout(showLetter, matchMedia('(prefers-reduced-motion)').matches ? 0 : OPENING_DURATION_MS);
}

cover.querySelector('.seal').addEventListener('click', breakSeal, { once: true });
