import { act, screen } from 'expo-router/testing-library';

export const getButton = (name) => screen.getByRole('button', { name });

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
