@font-face {
  font-family: Poppins-Regular;
  src: url('../../src/assets/fonts/Poppins-Regular.ttf');
}
@font-face {
  font-family: Poppins-Medium;
  src: url('../../src/assets/fonts/Poppins-Medium.ttf');
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url('../../src/assets/fonts/Poppins-SemiBold.ttf');
}
@font-face {
  font-family: Poppins-Bold;
  src: url('../../src/assets/fonts/Poppins-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: clip;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  overflow: clip;
}

* {
  scrollbar-width: none;
}

/* Text fields draw their own focus border. */
input,
textarea {
  outline: none;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* Otherwise a browser scrolls a sheet's container to reveal a field that has autofocus. */
[role='dialog'] div:has(> [style*='translateY']) {
  overflow: clip !important;
}

@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
    overflow: hidden;
    background: #dfe3ec;
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 36px;
    box-shadow:
      0 0 0 8px #121829,
      0 24px 64px #12182959;
    /* Makes the body the containing block of fixed elements, such as sheets and toasts. */
    transform: translateZ(0);
  }
}
