import {StyleSheet, type TextStyle} from 'react-native';
import type {ReactTestInstance} from 'react-test-renderer';
import type {Colors} from '../../src/theme/colors';

const MAX_RIGID_TEXT_LENGTH = 16;

function getStyle(element: ReactTestInstance): TextStyle {
  return StyleSheet.flatten(element.props.style) ?? {};
}

function isHost(element: ReactTestInstance): boolean {
  return typeof element.type === 'string';
}

function isText(element: ReactTestInstance): boolean {
  return String(element.type) === 'Text';
}

function listHostAncestors({parent}: ReactTestInstance): ReactTestInstance[] {
  return parent ? [parent].filter(isHost).concat(listHostAncestors(parent)) : [];
}

/** A nested Text inherits the style of each Text around it. */
function getTextStyle(element: ReactTestInstance): TextStyle {
  const outerTexts = listHostAncestors(element).filter(isText).reverse();
  return Object.assign({}, ...[...outerTexts, element].map(getStyle));
}

function getText(node: ReactTestInstance | string): string {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

function isRigidInRow(element: ReactTestInstance): boolean {
  const [parentStyle] = listHostAncestors(element).map(getStyle);
  const {flexShrink, maxWidth} = getStyle(element);
  return parentStyle?.flexDirection === 'row' && !parentStyle.flexWrap && !flexShrink && !maxWidth;
}

/** Mistakes that the browser preview tolerates, and that crash or degrade the app on a phone. */
const DEFECT_CHECKS: Record<string, (element: ReactTestInstance, colors: Colors) => boolean> = {
  'has a className that NativeWind did not resolve': element => 'className' in element.props,
  'has a string outside Text': element =>
    !isText(element) && element.children.some(child => typeof child === 'string'),
  'has no Poppins font': element =>
    isText(element) && !getTextStyle(element).fontFamily?.startsWith('Poppins-'),
  'has no color of the current scheme': (element, colors) =>
    isText(element) && !Object.values(colors).includes(String(getTextStyle(element).color)),
  'is a control inside an accessible element, where VoiceOver cannot reach it': element =>
    Boolean(element.props.onClick && element.props.accessible) &&
    listHostAncestors(element).some(ancestor => ancestor.props.accessible),
  'is a labeled graphic without `accessible`, which VoiceOver skips': ({props}) =>
    ['img', 'progressbar'].includes(props.role) && !props.accessible,
  'has aria-live but is no LiveRegion, so Android ignores it': ({props}) =>
    'aria-live' in props && props.collapsable !== false,
  'is long text that overflows its row, because only browsers shrink text by default': element =>
    isText(element) && getText(element).length > MAX_RIGID_TEXT_LENGTH && isRigidInRow(element),
};

/** Describes each defect of the native views under `root`. */
export function listDefects(root: ReactTestInstance, colors: Colors): string[] {
  return root.findAll(isHost).flatMap(element =>
    Object.entries(DEFECT_CHECKS)
      .filter(([, hasDefect]) => hasDefect(element, colors))
      .map(([defect]) => {
        const name = element.props['aria-label'] ?? getText(element).slice(0, 40);
        return `<${element.type}> "${name}" ${defect}`;
      }),
  );
}
