/* Selectors are scoped by a `rig-` class, so that none of them restyles the app. */
@import './fonts.css';
@import './page.css';
@import './frame.css';
@import './controls.css';
@import './controller.css';
@import './nativeViews.css';
