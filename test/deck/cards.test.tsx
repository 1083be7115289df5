import { screen } from '@testing-library/react-native';

import { GradientBackdrop } from '../../src/components/ui';
import {
  buildBlogItem,
  buildDeck,
  buildDeckCard,
  buildInterviewItem,
  buildJobItem,
  buildNewsItem,
  device,
  renderApp,
} from '../support';
import { renderJobDeck } from './support';

beforeEach(() => device.setWindow({ width: 390, height: 844, fontScale: 1 }));

test.each([
  { badge: 'Job', content: buildJobItem(), title: 'Graduate Analyst', source: /Halden Capital/ },
  {
    badge: 'Interview',
    content: buildInterviewItem(),
    title: 'Your first ninety days',
    source: /Halden Capital/,
  },
  { badge: 'Blog', content: buildBlogItem(), title: 'How I cut my CV to one page', source: /Priya Nair/ },
  { badge: 'Article', content: buildNewsItem(), title: 'Graduate hiring rises', source: /Campus Ledger/ },
])(
  'a card of type $badge has a badge, title, source, image and reason',
  async ({ badge, content, title, source }) => {
    await renderApp({ data: { deck: buildDeck([buildDeckCard(content, { reason: 'Matches Law' })]) } });

    for (const text of [badge, title, source, 'Matches Law'])
      expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.getByTestId('topic-art', { includeHiddenElements: true })).toBeOnTheScreen();
  },
);

test('neighbouring cards whose IDs select the same gradient get different ones', async () => {
  const cards = [buildJobItem({ id: '42' }), buildNewsItem({ id: '42' })].map((content) =>
    buildDeckCard(content),
  );

  await renderApp({ data: { deck: buildDeck(cards) } });

  const [firstCover, secondCover] = screen.UNSAFE_getAllByType(GradientBackdrop);
  expect(firstCover.props.gradient).not.toBe(secondCover.props.gradient);
});

test('screen readers reach only the top card', async () => {
  await renderJobDeck(3);

  expect(screen.getAllByText(/^Job \d$/)).toHaveLength(1);
});

test('on a small phone, the cards scroll only when text is enlarged', async () => {
  device.setWindow({ width: 320, height: 568, fontScale: 1 });
  await renderJobDeck(1);
  expect(screen.queryByTestId('card-stack-scroll-view')).toBeNull();

  device.setWindow({ width: 320, height: 568, fontScale: 2 });

  expect(screen.getByTestId('card-stack-scroll-view')).toContainElement(screen.getByText('Job 1'));
});
