import type { ApiClient } from '../api/client';
import type { Schemas } from '../api/types';

/** A notification topic. It is never finer than a city. */
export interface CityTopic {
  city: string;
  state: string;
}

export type NoticePayload = Omit<Schemas['NoticeRequest'], keyof CityTopic>;

export interface PushGateway {
  /** Subscribes this installation to `city`, replacing its earlier city. */
  register(token: string, city: CityTopic): Promise<void>;
  /** Sends a notice to every subscriber of `topic`. For moderators only. */
  send(topic: CityTopic, payload: NoticePayload): Promise<void>;
}

/** The gateway to our server's outbox. It copies `city` and `state` only, never an area's point. */
export function createOutboxGateway(api: ApiClient): PushGateway {
  return {
    async register(pushToken, { city, state }) {
      await api.call('register_installation', { body: { pushToken, city, state } });
    },
    async send({ city, state }, payload) {
      await api.call('create_notice', { body: { ...payload, city, state } });
    },
  };
}
