import { screen } from '@testing-library/react-native';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { buildLocationSuggestion, flushUpdates, pressButton } from '../support';
import { fillField, LOCATION_LABEL, renderLastStep, toggleTopics } from './support';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const requestPermission = requestForegroundPermissionsAsync as jest.Mock;
const getPosition = getCurrentPositionAsync as jest.Mock;

const LEEDS = { label: 'Leeds, United Kingdom', lat: 53.8, lng: -1.55 };

async function renderLocationField() {
  const { api } = await renderLastStep({
    data: { locations: [buildLocationSuggestion({ ...LEEDS, name: 'Leeds' })] },
  });
  await toggleTopics('Finance');
  return api;
}

beforeEach(() => {
  requestPermission.mockResolvedValue({ granted: true });
  getPosition.mockResolvedValue({ coords: { latitude: 53.806712, longitude: -1.561234 } });
});

describe('typing', () => {
  it('requires a location', async () => {
    await renderLocationField();

    await pressButton('Finish');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a city or country');
  });

  it('saves a selected suggestion with its coordinates', async () => {
    const api = await renderLocationField();
    await fillField(LOCATION_LABEL, 'lee');

    await pressButton(LEEDS.label);
    await pressButton('Finish');

    expect(api.data.profile?.location).toEqual(LEEDS);
  });

  it('drops the coordinates when a selected suggestion is edited', async () => {
    const api = await renderLocationField();
    await fillField(LOCATION_LABEL, 'lee');
    await pressButton(LEEDS.label);

    await fillField(LOCATION_LABEL, ' Portugal ');
    await pressButton('Finish');

    expect(api.data.profile?.location).toEqual({ label: 'Portugal' });
  });
});

describe('Use my location', () => {
  it('fills in the nearest city', async () => {
    await renderLocationField();

    await pressButton('Use my location');

    expect(await screen.findByDisplayValue(LEEDS.label)).toBeOnTheScreen();
  });

  it('sends only coordinates that are rounded to two decimals', async () => {
    const api = await renderLocationField();

    await pressButton('Use my location');
    await pressButton('Finish');

    expect(api.getRequests('GET /locations')[0].query).toEqual({ lat: '53.81', lng: '-1.56' });
    expect(api.data.profile?.location).toMatchObject({ lat: 53.81, lng: -1.56 });
  });

  it('leaves typed text when permission is refused', async () => {
    requestPermission.mockResolvedValue({ granted: false });
    await renderLocationField();
    await fillField(LOCATION_LABEL, 'Lisbon');

    await pressButton('Use my location');

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(screen.getByLabelText(LOCATION_LABEL)).toHaveDisplayValue('Lisbon');
  });

  it('asks for typed text when the position is unavailable', async () => {
    getPosition.mockRejectedValue(new Error('Location services are disabled'));
    await renderLocationField();

    await pressButton('Use my location');

    expect(screen.getByText(/find your location. Type a city or country instead/)).toBeOnTheScreen();
  });

  it('does not replace text that was typed during the lookup', async () => {
    const api = await renderLocationField();
    const deliverResponses = api.delayResponses('GET /locations');
    await pressButton('Use my location');

    await fillField(LOCATION_LABEL, 'Lisbon');
    deliverResponses();
    await flushUpdates();

    expect(screen.getByLabelText(LOCATION_LABEL)).toHaveDisplayValue('Lisbon');
  });
});
