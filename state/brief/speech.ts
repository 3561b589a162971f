import { useFocusEffect } from 'expo-router';
import { speak, stop } from 'expo-speech';
import { useCallback, useState } from 'react';

import { useLanguage } from '../language';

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
      const finish = () => setIsSpeaking(false);
      speak(text, {
        language: `${language}-IN`,
        onDone: finish,
        // Some engines report a requested stop as an error.
        onError: () => {
          finish();
          if (isActive) onError();
        },
      });
      return () => {
        isActive = false;
        stopSpeaking();
        finish();
      };
    }, [isSpeaking, language, onError, text]),
  );

  return { isSpeaking, toggleSpeaking: () => setIsSpeaking(!isSpeaking) };
}
