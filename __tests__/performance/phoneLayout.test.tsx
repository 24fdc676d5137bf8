/**
 * Unlike a browser, React Native's Yoga measures a row that has a growing child
 * as wide as the space available. Nested in another row, it displaces its siblings.
 *
 * @jest-environment node
 */
import {screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {renderApp} from './support/renderApp';

function getStyle(node) {
  return StyleSheet.flatten(node.props?.style) ?? {};
}

function getChildren(node) {
  return node.children ?? [];
}

function listNodes(node) {
  return [node, ...getChildren(node).flatMap(listNodes)];
}

function isRow(node) {
  return getStyle(node).flexDirection === 'row';
}

function isGrowing(node) {
  const {flex, flexGrow} = getStyle(node);
  return (flexGrow ?? flex) > 0;
}

function isSizedByContent(node) {
  const {width, flex, flexBasis} = getStyle(node);
  return (width ?? flex ?? flexBasis) === undefined;
}

test.each([
  {width: 320, height: 568, isPlugin: false},
  {width: 844, height: 390, isPlugin: false},
  {width: 1180, height: 820, isPlugin: false},
  {width: 700, height: 240, isPlugin: true},
])(
  'at $width by $height, no nested row without a width has a growing child',
  async options => {
    await renderApp(options);
    const growingChildren = listNodes(screen.toJSON())
      .filter(isRow)
      .flatMap(getChildren)
      .filter(node => isRow(node) && isSizedByContent(node))
      .flatMap(getChildren)
      .filter(isGrowing);
    expect(
      growingChildren.map(({props}) => props['aria-label'] ?? 'unlabelled'),
    ).toEqual([]);
  },
);
