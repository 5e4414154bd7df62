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

/* A tab's own stack would show its screen again inside a covered one. */
[style*='visibility: hidden'] [style*='visibility: visible'] {
  visibility: inherit !important;
}
