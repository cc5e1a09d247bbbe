import { render, screen } from '@testing-library/react-native';
import { Svg, Text } from 'react-native-svg';

import { buildSvgElements } from '../svgElements';
import { buildSvgMarkup } from '../svgMarkup';

function buildLabel(text) {
  return { kind: 'paragraph', text, x: 0, y: 0, fontSize: 10, fill: 'white' };
}

test('markup in user text is escaped', () => {
  const markup = buildSvgMarkup([buildLabel('</text><a href="x">')]);

  expect(markup).toContain('>&#60;/text&#62;&#60;a href=&#34;x&#34;&#62;</text>');
});

test.each([`Tom's <b> & "co"`, '&#60; stays as typed', '壁 🧗'])(
  'react-native-svg shows the text %s',
  (text) => {
    render(<Svg>{buildSvgElements([buildLabel(text)])}</Svg>);

    expect(screen.UNSAFE_getByType(Text).props.children).toEqual([text]);
  },
);

test('a stroke comes before the fill, so that it is drawn under it', () => {
  const markup = buildSvgMarkup([{ ...buildLabel('Crux'), stroke: 'black' }]);

  expect(markup.match(/black|white/g)).toEqual(['black', 'white']);
});

test('the stroke width of a scaled path is divided by its scale', () => {
  const path = { kind: 'path', pathData: 'M0 0H1', x: 0, y: 0, scale: 4, rotation: 0 };

  const markup = buildSvgMarkup([{ ...path, stroke: 'red', strokeWidth: 2 }]);

  expect(markup).toContain('scale(4.000)" stroke="red" stroke-width="0.5"');
});
