@font-face {
  font-family: Outfit-Regular;
  src: url('../../../mobile/assets/fonts/Outfit-Regular.ttf');
}
@font-face {
  font-family: Outfit-Medium;
  src: url('../../../mobile/assets/fonts/Outfit-Medium.ttf');
}
@font-face {
  font-family: Outfit-SemiBold;
  src: url('../../../mobile/assets/fonts/Outfit-SemiBold.ttf');
}
@font-face {
  font-family: Outfit-Bold;
  src: url('../../../mobile/assets/fonts/Outfit-Bold.ttf');
}
@font-face {
  font-family: Outfit-ExtraBold;
  src: url('../../../mobile/assets/fonts/Outfit-ExtraBold.ttf');
}
/* Outfit has no Japanese glyphs, and the browser's fallback font is never bold. */
@font-face {
  font-family: Outfit-SemiBold;
  src: url('../../../mobile/assets/fonts/ZenKakuGothicNew-Bold.ttf');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}
@font-face {
  font-family: Outfit-Bold;
  src: url('../../../mobile/assets/fonts/ZenKakuGothicNew-Bold.ttf');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}
@font-face {
  font-family: ZenKakuGothicNew-Medium;
  src: url('../../../mobile/assets/fonts/ZenKakuGothicNew-Medium.ttf');
}
@font-face {
  font-family: ZenKakuGothicNew-Bold;
  src: url('../../../mobile/assets/fonts/ZenKakuGothicNew-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  display: flex;
  flex-direction: column-reverse;
  height: 100%;
  /* Otherwise the body's overflow propagates to the viewport, and its corners do not clip. */
  overflow: hidden;
  background: #3a3d44;
}
body {
  width: 100%;
  height: 100%;
  margin: auto;
  overflow: hidden;
  background: #000;
  /* A transform makes the body the containing block of fixed elements such as modals. */
  transform: translateZ(0);
}
#root {
  display: flex;
  height: 100%;
}
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

@media (min-width: 600px) {
  body {
    width: 390px;
    height: min(844px, 100%);
    border-radius: 24px;
  }
}

.system-banners {
  display: grid;
  flex: none;
  align-self: center;
  width: min(390px, 100%);
  max-height: 20%;
  overflow-y: auto;
}
@media (min-width: 1000px) {
  .system-banners {
    position: fixed;
    inset: 0 0 auto auto;
    width: 300px;
    max-height: 100%;
  }
}

.system-banner {
  margin: 4px 8px;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: #e9ebef;
  color: #111418;
  font:
    14px/1.4 system-ui,
    sans-serif;
  text-align: left;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  user-select: text;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}
