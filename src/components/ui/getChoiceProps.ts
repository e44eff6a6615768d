import {Platform, type AccessibilityProps} from 'react-native';

/**
 * The role and state of one option among several. UIKit has no radio trait, and React Native would
 * have VoiceOver say "radio button, checked" in English, whatever the language.
 */
export function getChoiceProps(isSelected: boolean): AccessibilityProps {
  return Platform.select<AccessibilityProps>({
    ios: {role: 'button', 'aria-selected': isSelected},
    default: {role: 'radio', 'aria-checked': isSelected},
  });
}
