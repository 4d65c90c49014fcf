import {isHiddenFromAccessibility, screen} from '@testing-library/react-native';

type Element = ReturnType<typeof screen.getByText>;

function getTextContent(element: Element | string): string {
  return typeof element === 'string'
    ? element
    : element.children.map(getTextContent).join('');
}

function isControl({type, props}: Element) {
  const isPressable = props.onClick || props.onPress;
  return typeof type === 'string' && isPressable && props.accessible !== false;
}

function hasRoleAndLabel(element: Element) {
  const {role, accessibilityRole, accessibilityLabel} = element.props;
  const label =
    accessibilityLabel ??
    element.props['aria-label'] ??
    getTextContent(element);
  // An icon's glyph is a private-use character, which is not a letter or a digit.
  return Boolean(role ?? accessibilityRole) && /[\p{L}\p{N}]/u.test(label);
}

/** Asserts that a screen reader can name each visible pressable control and text input. */
export function expectAccessibleControls() {
  const unlabelledControls = screen.UNSAFE_root.findAll(element =>
    String(element.type) === 'TextInput'
      ? !element.props.accessibilityLabel && !element.props['aria-label']
      : isControl(element) && !hasRoleAndLabel(element),
  ).filter(element => !isHiddenFromAccessibility(element));

  expect(
    unlabelledControls.map(element => ({
      type: element.type,
      role: element.props.role ?? element.props.accessibilityRole,
      label: element.props.accessibilityLabel,
      text: getTextContent(element),
    })),
  ).toEqual([]);
}
