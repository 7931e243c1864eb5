@import '@fontsource-variable/inter';

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  display: flex;
  flex: 1;
  height: 100%;
  overflow: hidden;
}

/* Stands in for the phone's system font, so that screenshots match on every computer. */
[dir]:not([style*='Ionicons']) {
  font-family: 'Inter Variable', system-ui, sans-serif;
}

/* The app draws its own focus border. */
input:focus,
textarea:focus,
[aria-modal] :focus {
  outline: none;
}
