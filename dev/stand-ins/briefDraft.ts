import type { Language } from '../../core/language';
import { formatLongDate, parseIstDate } from '../../core/time';

interface PromptWeather {
  ref: string;
  low: string | null;
  high: string | null;
  rainProbabilityPercent: number | null;
  uvIndex: number | null;
  usAqi: number | null;
}

interface PromptEvent {
  ref: string;
  title: string;
  organizer: string;
  /** A weekday and an ISO date, like `today`. */
  firstDay: string;
}

/** The user message that server/src/brief/prompt.rs renders. */
interface BriefPrompt {
  language: Language;
  version: number;
  today: string;
  headlines: { ref: string; title: string; summary: string }[];
  weather: PromptWeather | null;
  events: PromptEvent[];
}

const NEWS_SENTENCE_COUNT = 4;
const EVENT_SENTENCE_COUNT = 2;

const englishPhrases = {
  fullStop: '.',
  openingWithSmog: (story: string) => `${story}, and the air is unhealthy today.`,
  openingWithHigh: (story: string, high: string) => `${story}, and today peaks at ${high}.`,
  range: (low: string, high: string) => `Expect a low of ${low} and a high of ${high} today.`,
  mask: (aqi: number) => `The air is unhealthy (US AQI ${aqi}), so wear a mask outdoors.`,
  shade: 'The sun is harsh at midday, so stay in the shade.',
  umbrella: (percent: number) => `Carry an umbrella: the chance of rain is ${percent}%.`,
  fair: 'It is a good day to step out.',
  currentEvent: ({ title, organizer }: PromptEvent) => `${organizer} hosts “${title}” today.`,
  futureEvent: ({ title, organizer }: PromptEvent, day: string) =>
    `${organizer} hosts “${title}” on ${day}.`,
};

const phrasesByLanguage: Record<Language, typeof englishPhrases> = {
  en: englishPhrases,
  hi: {
    fullStop: '।',
    openingWithSmog: (story) => `${story}, और आज हवा ख़राब है।`,
    openingWithHigh: (story, high) => `${story}, और आज पारा ${high} तक जाएगा।`,
    range: (low, high) => `आज पारा ${low} से ${high} के बीच रहेगा।`,
    mask: (aqi) => `हवा ख़राब है (US AQI ${aqi}), इसलिए बाहर निकलें तो मास्क ज़रूर पहनें।`,
    shade: 'दोपहर में धूप तेज़ रहेगी, छाँव में रहें।',
    umbrella: (percent) => `बारिश के ${percent}% आसार हैं, छाता साथ रखें।`,
    fair: 'बाहर निकलने के लिए दिन अच्छा है।',
    currentEvent: ({ title, organizer }) => `आज ${organizer} की ओर से “${title}” है।`,
    futureEvent: ({ title, organizer }, day) => `${day} को ${organizer} की ओर से “${title}” है।`,
  },
};

const isSmoggy = (usAqi: number | null): usAqi is number => usAqi !== null && usAqi > 150;

function describeWeather(weather: PromptWeather, language: Language): string[] {
  const { low, high, usAqi, uvIndex, rainProbabilityPercent: rainPercent } = weather;
  const phrases = phrasesByLanguage[language];
  const advice = [
    isSmoggy(usAqi) && phrases.mask(usAqi),
    uvIndex !== null && uvIndex >= 8 && phrases.shade,
    rainPercent !== null && rainPercent >= 60 && phrases.umbrella(rainPercent),
  ].find((text) => text !== false);
  return [...(low && high ? [phrases.range(low, high)] : []), advice ?? phrases.fair];
}

function describeEvent(event: PromptEvent, { today, language }: BriefPrompt): string {
  const getIsoDate = (day: string) => day.slice(day.indexOf(' ') + 1);
  const firstDate = getIsoDate(event.firstDay);
  const phrases = phrasesByLanguage[language];
  if (firstDate <= getIsoDate(today)) return phrases.currentEvent(event);
  return phrases.futureEvent(event, formatLongDate(parseIstDate(firstDate), language));
}

/** Joins the first clause of the leading headline with the weather, when there are both. */
function buildOpening({ headlines: [lead], weather, language }: BriefPrompt) {
  const phrases = phrasesByLanguage[language];
  // The server replaces an opening without sources by the brief's first sentence.
  if (!lead || !weather?.high) return { text: '', sources: [] };
  const story = lead.title.replace(/(,| as) .*/, '');
  const text = isSmoggy(weather.usAqi)
    ? phrases.openingWithSmog(story)
    : phrases.openingWithHigh(story, weather.high);
  return { text, sources: [lead.ref, weather.ref] };
}

/** Does by template what the instruction asks of Gemini. Each version cites other headlines. */
export function buildBriefDraft(prompt: BriefPrompt) {
  const { language, version, headlines, weather, events } = prompt;
  const { fullStop } = phrasesByLanguage[language];
  const [lead, ...others] = headlines;
  const offset = (version * 2) % Math.max(others.length, 1);
  const followers = [...others.slice(offset), ...others.slice(0, offset)];
  const selectedHeadlines = lead ? [lead, ...followers].slice(0, NEWS_SENTENCE_COUNT) : [];

  return {
    opening: buildOpening(prompt),
    news: selectedHeadlines.map(({ ref, title, summary }) => ({
      source: ref,
      text: ref === lead?.ref ? `${title}${fullStop} ${summary}` : title + fullStop,
    })),
    weather: weather ? describeWeather(weather, language) : [],
    events: events
      .slice(0, EVENT_SENTENCE_COUNT)
      .map((event) => ({ source: event.ref, text: describeEvent(event, prompt) })),
  };
}
