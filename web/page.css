@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  overflow: hidden;
}

/* A covered screen keeps its size, but isn't styled, laid out or drawn again. */
[aria-hidden='true'][style*='visibility: hidden'] {
  content-visibility: hidden;
}

/* A click would leave a caret in a label, to be sought again at every frame. */
[role='button'],
[role='radio'],
[role='tab'] {
  user-select: none;
}
