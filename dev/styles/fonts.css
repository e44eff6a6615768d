/* The iOS targets bundle this font for the app's icons. */
@font-face {
  font-family: Feather;
  src: url('@react-native-vector-icons/feather/fonts/Feather.ttf');
}

/*
 * react-native-web's system font stack reaches Roboto on Linux, and without it a face much wider
 * than iOS's. Where Inter is installed, it stands in.
 */
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: local('Inter-Regular');
}

@font-face {
  font-family: Roboto;
  font-weight: 600;
  src: local('Inter-SemiBold');
}

@font-face {
  font-family: Roboto;
  font-weight: 700;
  src: local('Inter-Bold');
}
