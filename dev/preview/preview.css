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
[dir]:not([style*='Ionicons']),
svg text {
  font-family: 'Inter Variable', system-ui, sans-serif;
}

/* The app draws its own focus border. */
input:focus,
textarea:focus,
[aria-modal] :focus {
  outline: none;
}

/* react-native-web ignores thumbColor while a Switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

.sign-in-browser {
  width: 420px;
  padding: 0;
  border: 0;
  border-radius: 24px;
}

.sign-in-browser button {
  padding: 16px 24px 0;
  border: 0;
  background: none;
  font: 600 16px system-ui;
}

.sign-in-browser iframe {
  width: 100%;
  height: 400px;
  border: 0;
}
