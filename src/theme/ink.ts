/** Pen colours. Each has a contrast of at least 4.5 on every letter paper, which stays light in the dark theme. */
export const INK_COLORS = {
  black: '#1C222B',
  blue: '#234A70',
  red: '#AE342B',
  green: '#3A6B45',
  brown: '#855527',
  purple: '#6B4C8A',
};
