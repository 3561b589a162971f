import type { Language } from '../../core/language';
import { formatDate, formatLongDate, parseIstDate } from '../../core/time';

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
  lastDay: string;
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

const NEWS_SENTENCE_COUNT = 3;
const EVENT_SENTENCE_COUNT = 2;
const DEVANAGARI_PATTERN = /\p{Script=Devanagari}/u;

const englishPhrases = {
  fullStop: '.',
  opening: (story: string, outlook: string) => `${story}, and ${outlook}.`,
  openingWithEvent: (story: string, outlook: string, { title }: PromptEvent, weekday: string) =>
    `${story}, ${outlook}, and the ${title.toLowerCase()} on ${weekday}.`,
  smog: 'a smoggy day',
  high: (high: string) => `a high of ${high}`,
  range: (low: string, high: string) => `Expect a low of ${low} and a high of ${high} today.`,
  mask: (aqi: number) => `The air is unhealthy (US AQI ${aqi}), so wear a mask outdoors.`,
  shade: 'The sun is harsh at midday, so stay in the shade.',
  umbrella: (percent: number) => `Carry an umbrella: the chance of rain is ${percent}%.`,
  fair: 'It is a good day to step out.',
  todayEvent: ({ title, organizer }: PromptEvent) => `${title} is on today, run by ${organizer}.`,
  ongoingEvent: ({ title, organizer }: PromptEvent, lastDate: string) =>
    `${title}, run by ${organizer}, is on until ${lastDate}.`,
  futureEvent: ({ title, organizer }: PromptEvent, weekday: string) =>
    `${title} is on ${weekday}, hosted by ${organizer}.`,
};

const phrasesByLanguage: Record<Language, typeof englishPhrases> = {
  en: englishPhrases,
  hi: {
    fullStop: '।',
    opening: (story, outlook) => `${story}, और ${outlook}।`,
    openingWithEvent: (story, outlook, { title }, weekday) =>
      `${story}, ${outlook} और ${weekday} को ${title} है।`,
    smog: 'आज हवा ख़राब है',
    high: (high) => `आज पारा ${high} तक जाएगा`,
    range: (low, high) => `आज पारा ${low} से ${high} के बीच रहेगा।`,
    mask: (aqi) => `हवा ख़राब है (US AQI ${aqi}), इसलिए बाहर निकलें तो मास्क ज़रूर पहनें।`,
    shade: 'दोपहर में धूप तेज़ रहेगी, छाँव में रहें।',
    umbrella: (percent) => `बारिश के ${percent}% आसार हैं, छाता साथ रखें।`,
    fair: 'बाहर निकलने के लिए दिन अच्छा है।',
    todayEvent: ({ title, organizer }) => `आज ${organizer} की ओर से ${title} है।`,
    ongoingEvent: ({ title, organizer }, lastDate) =>
      `${organizer} की ओर से ${lastDate} तक ${title} है।`,
    futureEvent: ({ title, organizer }, weekday) =>
      `${weekday} को ${organizer} की ओर से ${title} है।`,
  },
};

const parseDay = (day: string) => parseIstDate(day.slice(day.indexOf(' ') + 1));
const formatWeekday = (day: string, language: Language) =>
  formatLongDate(parseDay(day), language).replace(/,.*/, '');
const isUpcoming = ({ firstDay }: PromptEvent, today: string) =>
  parseDay(firstDay) > parseDay(today);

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

/** A template cannot translate, so events in the reader's script are preferred. */
function selectEvents({ events, language }: BriefPrompt): PromptEvent[] {
  const readableEvents = events.filter(
    ({ title }) => DEVANAGARI_PATTERN.test(title) === (language === 'hi'),
  );
  return (readableEvents.length > 0 ? readableEvents : events).slice(0, EVENT_SENTENCE_COUNT);
}

function describeEvent(event: PromptEvent, { today, language }: BriefPrompt): string {
  const phrases = phrasesByLanguage[language];
  if (isUpcoming(event, today)) {
    return phrases.futureEvent(event, formatWeekday(event.firstDay, language));
  }
  if (event.lastDay === today) return phrases.todayEvent(event);
  return phrases.ongoingEvent(event, formatDate(parseDay(event.lastDay), language));
}

/** Joins the first clause of the leading headline with the weather and an upcoming event. */
function buildOpening(prompt: BriefPrompt) {
  const { headlines, weather, language, today } = prompt;
  const [lead] = headlines;
  // The server replaces an opening without sources by the brief's first sentence.
  if (!lead || !weather?.high) return { text: '', sources: [] };

  const phrases = phrasesByLanguage[language];
  const story = lead.title.replace(/(,| as) .*/, '');
  const outlook = isSmoggy(weather.usAqi) ? phrases.smog : phrases.high(weather.high);
  const sources = [lead.ref, weather.ref];
  const event = selectEvents(prompt).find((candidate) => isUpcoming(candidate, today));
  if (!event) return { text: phrases.opening(story, outlook), sources };
  const text = phrases.openingWithEvent(
    story,
    outlook,
    event,
    formatWeekday(event.firstDay, language),
  );
  return { text, sources: [...sources, event.ref] };
}

/** Does by template what the instruction asks of Gemini. Each version cites other headlines. */
export function buildBriefDraft(prompt: BriefPrompt) {
  const { language, version, headlines, weather } = prompt;
  const { fullStop } = phrasesByLanguage[language];
  const [lead, ...others] = headlines;
  const offset = (version * 2) % Math.max(others.length, 1);
  const followers = [...others.slice(offset), ...others.slice(0, offset)];
  const selectedHeadlines = lead ? [lead, ...followers].slice(0, NEWS_SENTENCE_COUNT) : [];

  return {
    opening: buildOpening(prompt),
    news: selectedHeadlines.map(({ ref, title, summary }) => ({
      source: ref,
      text: `${title}${fullStop} ${summary}`,
    })),
    weather: weather ? describeWeather(weather, language) : [],
    events: selectEvents(prompt).map((event) => ({
      source: event.ref,
      text: describeEvent(event, prompt),
    })),
  };
}
