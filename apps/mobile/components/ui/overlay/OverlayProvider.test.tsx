import { act, renderHook, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  BottomSheet,
  Button,
  OverlayProvider,
  TextField,
  useConfirm,
  useDismissOverlays,
  useMenu,
  useSheet,
  useSheetDiscardGuard,
  useToast,
} from '..';

const DELETE_CONFIRMATION = { title: 'Delete Kitchen?', confirmLabel: 'Delete' };

function NameForm({ onDone }) {
  const [name, setName] = useState('');
  useSheetDiscardGuard(name !== '');
  return (
    <>
      <TextField label="Name" value={name} onChangeText={setName} />
      <Button label="Save" onPress={() => onDone(name)} />
    </>
  );
}

function NotesScreen() {
  const [isOpen, setIsOpen] = useState(false);
  const [notes, setNotes] = useState('');
  return (
    <>
      <Button label="Edit notes" onPress={() => setIsOpen(true)} />
      <BottomSheet visible={isOpen} onClose={() => setIsOpen(false)}>
        <TextField label="Notes" value={notes} onChangeText={setNotes} />
      </BottomSheet>
    </>
  );
}

function Providers({ children }) {
  return (
    <GestureHandlerRootView>
      <OverlayProvider>
        <NotesScreen />
        {children}
      </OverlayProvider>
    </GestureHandlerRootView>
  );
}

function useOverlays() {
  return {
    confirm: useConfirm(),
    showMenu: useMenu(),
    showSheet: useSheet(),
    showToast: useToast(),
    dismissOverlays: useDismissOverlays(),
  };
}

/** Runs `openOverlay` in a mounted provider; `onResult` receives the value that it resolves with. */
async function renderOverlay(openOverlay = () => undefined) {
  const { result } = await renderHook(useOverlays, { wrapper: Providers });
  const onResult = jest.fn();
  await act(() => void Promise.resolve(openOverlay(result.current)).then(onResult));
  return { ...result.current, onResult };
}

async function renderDirtyForm() {
  const overlay = await renderOverlay(({ showSheet }) => showSheet((close) => <NameForm onDone={close} />));
  await userEvent.type(screen.getByLabelText('Name'), 'Attic');
  return overlay;
}

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('useConfirm', () => {
  it.each([
    ['Delete', true],
    ['Cancel', false],
    ['Dismiss', false],
  ])('resolves a press on %s with %s', async (buttonName, expected) => {
    const { onResult } = await renderOverlay(({ confirm }) => confirm(DELETE_CONFIRMATION));

    await pressButton(buttonName);

    expect(onResult).toHaveBeenCalledWith(expected);
  });

  it('hides the screen behind from screen readers', async () => {
    await renderOverlay(({ confirm }) => confirm(DELETE_CONFIRMATION));

    expect(screen.queryByRole('button', { name: 'Edit notes' })).toBeNull();
  });

  it('resolves with false on Android back', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const { onResult } = await renderOverlay(({ confirm }) => confirm(DELETE_CONFIRMATION));
    const [, handleBackPress] = addListener.mock.lastCall;

    await act(handleBackPress);

    expect(onResult).toHaveBeenCalledWith(false);
  });
});

describe('useMenu', () => {
  it('lets an option open a confirmation', async () => {
    await renderOverlay(({ showMenu, confirm }) =>
      showMenu({ options: [{ label: 'Delete project', onPress: () => confirm(DELETE_CONFIRMATION) }] }),
    );

    await pressButton('Delete project');
    await advanceTime(1000);

    expect(screen.getByRole('heading', { name: 'Delete Kitchen?' })).toBeVisible();
  });

  it('virtualizes a long list of options', async () => {
    const options = Array.from({ length: 1000 }, (_, index) => ({ label: `Project ${index}` }));

    await renderOverlay(({ showMenu }) => showMenu({ options }));

    expect(screen.getAllByRole('button', { name: /^Project/ }).length).toBeLessThan(50);
  });
});

describe('useSheet', () => {
  it('resolves with the value that the form passes to close', async () => {
    const { onResult } = await renderDirtyForm();

    await pressButton('Save');

    expect(onResult).toHaveBeenCalledWith('Attic');
  });

  it('unmounts the content after the exit animation', async () => {
    await renderDirtyForm();

    await pressButton('Save');
    await advanceTime(1000);

    expect(screen.queryByLabelText('Name', { includeHiddenElements: true })).toBeNull();
  });

  it('keeps the typed text when the user declines to discard it', async () => {
    await renderDirtyForm();

    await pressButton('Dismiss');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Attic');
  });

  it('resolves with undefined when the user discards the changes', async () => {
    const { onResult } = await renderDirtyForm();

    await pressButton('Dismiss');
    await pressButton('Discard');

    expect(onResult).toHaveBeenCalledWith(undefined);
  });

  it('closes a dirty form without confirmation when all overlays are dismissed', async () => {
    const { onResult, dismissOverlays } = await renderDirtyForm();

    await act(dismissOverlays);

    expect(onResult).toHaveBeenCalledWith(undefined);
  });
});

describe('BottomSheet', () => {
  it('renders the current state of its owner', async () => {
    await renderOverlay();
    await pressButton('Edit notes');

    await userEvent.type(screen.getByLabelText('Notes'), 'Matte');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Matte');
  });

  it('returns to the screen after a backdrop press', async () => {
    await renderOverlay();
    await pressButton('Edit notes');

    await pressButton('Dismiss');

    expect(screen.getByRole('button', { name: 'Edit notes' })).toBeVisible();
  });
});

describe('useToast', () => {
  it('replaces the current toast', async () => {
    const { showToast } = await renderOverlay((overlays) => overlays.showToast('Grout bought'));

    await act(() => showToast('Tile bought'));

    expect(screen.getByText(/bought/)).toHaveTextContent('Tile bought');
  });

  it('keeps its action reachable while a sheet is open', async () => {
    const onAction = jest.fn();
    const { showToast } = await renderOverlay(({ confirm }) => confirm(DELETE_CONFIRMATION));
    await act(() => showToast('Grout bought', { actionLabel: 'Undo', onAction }));

    await pressButton('Undo');

    expect(onAction).toHaveBeenCalledTimes(1);
  });

  it('hides an earlier toast when a sheet opens', async () => {
    const { confirm } = await renderOverlay(({ showToast }) => showToast('Grout bought'));

    await act(() => void confirm(DELETE_CONFIRMATION));

    expect(screen.queryByText('Grout bought')).toBeNull();
  });

  it('announces the message to screen readers', async () => {
    await renderOverlay(({ showToast }) => showToast('Project saved'));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Project saved');
  });

  it('hides the toast after its timeout', async () => {
    await renderOverlay(({ showToast }) => showToast('Grout bought'));

    await advanceTime(4000);

    expect(screen.queryByText('Grout bought')).toBeNull();
  });
});
