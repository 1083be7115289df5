import { getAlternatingGradients } from '../../src/components/ui';

it('gives neighbouring items different gradients', () => {
  const items = Array.from({ length: 200 }, (_, index) => ({ itemId: `article-${index}` }));

  const gradients = [...getAlternatingGradients(items).values()];

  expect(gradients).toHaveLength(200);
  expect(gradients.filter((gradient, index) => gradient === gradients[index - 1])).toEqual([]);
});
