import { Router } from 'express';

import { feeds } from './catalog';
import { renderArticle, renderRss } from './documents';
import { findStory, listStories } from './stories';

/** Serves robots.txt, every feed and its articles. Express adds ETags and answers with 304. */
export function createPublishersRouter(origin: string, cycleEpoch: number): Router {
  const router = Router().get('/robots.txt', (_request, response) => {
    response.type('text').send('User-agent: *\nAllow: /publishers/\nDisallow: /\n');
  });
  for (const feed of feeds) {
    router.get(`${feed.path}/feed.xml`, (_request, response) => {
      const stories = listStories(feed, cycleEpoch, Date.now());
      response.type('application/rss+xml').send(renderRss(feed, stories, origin));
    });
    router.get(`${feed.path}/articles/:id`, (request, response) => {
      const id = Number(request.params.id);
      const story = Number.isSafeInteger(id) ? findStory(feed, id, cycleEpoch) : undefined;
      if (story) response.send(renderArticle(feed, story));
      else response.sendStatus(404);
    });
  }
  return router;
}
