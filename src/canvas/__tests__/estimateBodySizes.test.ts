import { estimateBodySizes } from '../skeleton/estimateBodySizes';

test('one high foot does not shrink the climber of a hands-only route', () => {
  const moves = Array.from({ length: 35 }, (_, moveIndex) => {
    const y = 1500 - 40 * moveIndex;
    const hands = { LH: { x: 500, y }, RH: { x: 530, y: y + 40 } };
    const contacts = moveIndex === 20 ? { ...hands, RF: { x: 540, y: y + 30 } } : hands;
    return { contacts, jointHints: {}, isDyno: false };
  });

  const [{ bodyHeight }] = estimateBodySizes(moves, { width: 1000, height: 1600 }, false);

  expect(bodyHeight).toBe(100);
});
