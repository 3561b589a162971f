import type { Feed } from './catalog';
import type { Story } from './stories';

const DISCLAIMER = {
  en: 'This publisher and this story are invented. They exist only for developing Aaspaas.',
  hi: 'यह प्रकाशक और यह ख़बर काल्पनिक हैं। ये सिर्फ़ आसपास ऐप के डेवलपमेंट के लिए हैं।',
};

function renderItem(feed: Feed, story: Story, origin: string): string {
  const link = `${origin}${feed.path}/articles/${story.id}`;
  return `<item>
  <title><![CDATA[${story.title}]]></title>
  <link>${link}</link>
  <guid isPermaLink="true">${link}</guid>
  <description><![CDATA[${story.summary}]]></description>
  <pubDate>${story.publishedAt.toUTCString()}</pubDate>
</item>`;
}

export function renderRss(feed: Feed, stories: Story[], origin: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0"><channel>
<title>${feed.publisherName}: ${feed.city.name[feed.language]}</title>
<link>${origin}${feed.path}/feed.xml</link>
<description>${DISCLAIMER[feed.language]}</description>
<language>${feed.language}-IN</language>
${stories.map((story) => renderItem(feed, story, origin)).join('\n')}
</channel></rss>
`;
}

export function renderArticle(feed: Feed, story: Story): string {
  const publishedAt = story.publishedAt.toLocaleString(`${feed.language}-IN`, {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone: 'Asia/Kolkata',
  });
  return `<!doctype html>
<html lang="${feed.language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${story.title}</title>
<style>
  :root { color-scheme: light dark; }
  body { font: 18px/1.6 Georgia, serif; margin: 0 auto; max-width: 36em; padding: 20px; }
  header { border-bottom: 3px double; font-size: 24px; font-weight: bold; text-align: center; }
  h1 { font-size: 26px; line-height: 1.4; }
  small { font-family: sans-serif; opacity: 0.75; }
</style>
<header>${feed.publisherName}</header>
<h1>${story.title}</h1>
<small>${feed.city.name[feed.language]} · ${publishedAt}</small>
<p>${story.summary}</p>
<hr>
<small>${DISCLAIMER[feed.language]}</small>
</html>
`;
}
