@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('../../mobile/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-style: italic;
  font-display: swap;
  src: url('../../mobile/assets/fonts/Inter-Italic.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('../../mobile/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-style: italic;
  font-display: swap;
  src: url('../../mobile/assets/fonts/Inter-SemiBoldItalic.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('../../mobile/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: 'JetBrains Mono';
  font-weight: 400;
  font-display: swap;
  src: url('../../mobile/assets/fonts/JetBrainsMono-Regular.ttf');
}
