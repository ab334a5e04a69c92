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
    /* A transform makes the body the containing block of fixed elements such as modals. */
    transform: translateZ(0);
  }
}

.system-banner {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: #e9ebef;
  color: #111418;
  box-shadow: 0 4px 16px #0008;
  font:
    14px/1.4 system-ui,
    sans-serif;
  text-align: left;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  user-select: text;
}
