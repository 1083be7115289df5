import { screen, within } from '@testing-library/react-native';

import { CoverArt, GradientBackdrop } from '../../src/components/ui';
import { getCoverDesign } from '../../src/components/ui/coverDesign';
import { buildBlogItem, pressText } from '../support';
import { openSegment, renderInsightsTab } from './support';

/** Lists two posts whose IDs select the same gradient, and returns the gradients of their rows. */
async function renderSimilarPosts() {
  const [firstId, secondId] = Array.from({ length: 100 }, (_, index) => `post-${index}`).filter(
    (id) => getCoverDesign(id, []).gradient === 'green',
  );
  const insights = [buildBlogItem({ id: firstId }), buildBlogItem({ id: secondId, title: 'Second post' })];
  await renderInsightsTab({ data: { insights } });
  await openSegment('Blog');
  return within(screen.getByTestId('insight-list'))
    .UNSAFE_getAllByType(GradientBackdrop)
    .map(({ props }) => props.gradient);
}

test('neighbouring posts have covers with different gradients', async () => {
  const [firstGradient, secondGradient] = await renderSimilarPosts();

  expect(secondGradient).not.toBe(firstGradient);
});

test('the reader keeps the gradient of the row that opened it', async () => {
  const [, rowGradient] = await renderSimilarPosts();

  await pressText('Second post');

  const [cover] = within(screen.getByTestId('reader')).UNSAFE_getAllByType(CoverArt);
  expect(cover.props.gradient).toBe(rowGradient);
});
