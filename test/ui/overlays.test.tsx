import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { BottomSheet, ConfirmDialog } from '../../src/components/ui';

function pressAndroidBack() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

describe('BottomSheet', () => {
  const onClose = jest.fn();

  function dragSheet(translationY: number) {
    const events = [
      { state: State.ACTIVE, translationY },
      { state: State.END, translationY, velocityY: 0 },
    ];
    return act(async () => fireGestureHandler(getByGestureTestId('bottom-sheet-drag'), events));
  }

  beforeEach(() => {
    render(<BottomSheet isVisible title="Filters" onClose={onClose} />);
  });

  it("closes on Android's back button", () => {
    pressAndroidBack();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes on a backdrop press', () => {
    fireEvent.press(screen.getByTestId('modal-backdrop', { includeHiddenElements: true }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes after a long downward drag', async () => {
    await dragSheet(150);

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('stays open after a short drag', async () => {
    await dragSheet(30);

    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('ConfirmDialog', () => {
  const props = {
    isVisible: true,
    title: 'Delete your account?',
    message: 'This cannot be undone.',
    confirmLabel: 'Delete',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };

  it("cancels on Android's back button", () => {
    render(<ConfirmDialog {...props} />);

    pressAndroidBack();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it('cannot be cancelled while it is submitting', () => {
    render(<ConfirmDialog {...props} isSubmitting />);

    pressAndroidBack();

    expect(props.onCancel).not.toHaveBeenCalled();
  });
});
