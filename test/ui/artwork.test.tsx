import { fireEvent, render, screen } from '@testing-library/react-native';
import { CompanyLogo, CoverArt, getTopicIcon } from '../../src/components/ui';
import { getCoverDesign } from '../../src/components/ui/coverDesign';
import { gradients } from '../../src/theme';
import { getInitials } from '../../src/utils/getInitials';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

function failImage() {
  fireEvent(screen.getByTestId('remote-image'), 'error', { nativeEvent: { error: 'HTTP 404' } });
}

function buildCover(imageUrl: string | null) {
  return <CoverArt itemId="job-1" topicIds={['finance']} imageUrl={imageUrl} style={{ height: 200 }} />;
}

describe('CoverArt', () => {
  it('draws topic art when there is no image', () => {
    render(buildCover(null));

    expect(screen.getByTestId('topic-art', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  it('draws topic art when the image fails to load', () => {
    render(buildCover('https://example.com/missing.png'));

    failImage();

    expect(screen.getByTestId('topic-art', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  it('loads a new URL after a failure', () => {
    render(buildCover('https://example.com/missing.png'));
    failImage();

    screen.rerender(buildCover('https://example.com/cover.png'));

    expect(screen.getByTestId('remote-image')).toBeOnTheScreen();
  });

  it('uses every gradient across sequential items of one topic', () => {
    const designs = Array.from({ length: 40 }, (_, index) => getCoverDesign(`job-${index}`, ['finance']));

    expect(new Set(designs.map(({ gradient }) => gradient))).toEqual(new Set(Object.keys(gradients)));
  });

  it('uses the icons of the first known topic', () => {
    expect(getCoverDesign('job-1', ['aviation', 'science']).icons).toContain('flask');
  });
});

it('gives an unknown topic the default icon', () => {
  expect(getTopicIcon('aviation')).toBe('briefcase-outline');
});

it('shows a monogram when a company logo fails to load', () => {
  render(<CompanyLogo name="Halden Capital" logoUrl="https://example.com/missing.png" />);

  failImage();

  expect(screen.getByText('HC', INCLUDE_HIDDEN)).toBeOnTheScreen();
});

it.each([
  ['Tidewell', 'T'],
  ['Marks & Vale Group', 'MV'],
  ['  élodie   (durand) ', 'ÉD'],
  ['𠮷田商事', '𠮷'],
])('abbreviates "%s" to %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
