import { openTab, renderApp } from '../support';

const mockRecordEvaluation = jest.fn();

jest.mock('../../src/screens/JobsScreen', () => {
  mockRecordEvaluation();
  return { JobsScreen: () => null };
});

it("evaluates a screen's module when the screen first opens", async () => {
  await renderApp();
  expect(mockRecordEvaluation).not.toHaveBeenCalled();

  await openTab('Jobs');

  expect(mockRecordEvaluation).toHaveBeenCalled();
});
