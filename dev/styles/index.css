/* Every rule is scoped by a `rig-` class, so that none of them restyles the app. */
@import './page.css';
@import './frame.css';
@import './controls.css';
@import './controller.css';
@import './nativeViews.css';

/* The iOS targets bundle this font for the app's icons. */
@font-face {
  font-family: Feather;
  src: url('@react-native-vector-icons/feather/fonts/Feather.ttf');
}
