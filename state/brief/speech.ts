import { useFocusEffect } from 'expo-router';
import { speak, stop } from 'expo-speech';
import { useCallback, useState } from 'react';

import type { Language } from '../../core/language';
import { useLanguage } from '../language';

// On Android, expo-speech reads the whole tag as a language code, so "hi-IN" can fall back to the
// phone's default voice. That voice can read English, but not Hindi.
const VOICE_LANGUAGES: Record<Language, string> = { en: 'en-IN', hi: 'hi' };

function stopSpeaking(): void {
  stop().catch((error: unknown) => console.warn('Speech could not be stopped', error));
}

/** Reads `text` aloud in the app's language until it ends or the screen loses focus. */
export function useSpeech(text: string, onError: () => void) {
  const language = useLanguage();
  const [isSpeaking, setIsSpeaking] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!isSpeaking) return undefined;
      let isActive = true;
      const clearSpeakingState = () => setIsSpeaking(false);
      speak(text, {
        language: VOICE_LANGUAGES[language],
        // The app's audio session on iOS follows the silent switch.
        useApplicationAudioSession: false,
        onDone: clearSpeakingState,
        // Some engines report a requested stop as an error.
        onError: () => {
          clearSpeakingState();
          if (isActive) onError();
        },
      });
      return () => {
        isActive = false;
        stopSpeaking();
        clearSpeakingState();
      };
    }, [isSpeaking, language, onError, text]),
  );

  return { isSpeaking, toggleSpeaking: () => setIsSpeaking(!isSpeaking) };
}
