import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import path from 'node:path';
import type { PropsWithChildren } from 'react';

import { AppProviders } from '../components/app/AppProviders';
import type { AppRuntime } from '../lib/runtime';

const ROUTES_DIRECTORY = path.join(__dirname, '../app');
const MAX_ANIMATION_DURATION_MS = 500;

/** Renders the app's real routes over `runtime`, starting at `initialUrl`. */
export function renderApp({ runtime }: { runtime: AppRuntime }, initialUrl = '/') {
  function Wrapper({ children }: PropsWithChildren) {
    return <AppProviders runtime={runtime}>{children}</AppProviders>;
  }
  return renderRouter(ROUTES_DIRECTORY, { initialUrl, wrapper: Wrapper });
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function pressRadio(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function pressCheckbox(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function fillFields(textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) await fillField(label, text);
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function finishAnimations(): Promise<void> {
  return advanceTime(MAX_ANIMATION_DURATION_MS);
}
