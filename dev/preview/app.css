@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}
html,
body,
#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* The rest makes the browser behave as a phone does. */
* {
  scrollbar-width: none;
}
body {
  user-select: none;
}
input,
textarea,
[role='dialog'],
[role='dialog'] :focus {
  outline: none;
}
textarea {
  field-sizing: content;
}

/* A covered screen keeps its layout. Otherwise FlashList mounts every row, at zero height. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
