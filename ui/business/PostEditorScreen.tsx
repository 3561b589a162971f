import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { createNewPostValues, toPostValues } from '../../core/business/postForm';
import { useNow } from '../../state/now';
import { BusinessLoader } from './BusinessLoader';
import { PostForm } from './PostForm';

/** Edits the post that the route's `id` names, or a new post when the route has none. */
export function PostEditorScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const now = useNow();
  const [formVersion, setFormVersion] = useState(0);
  return (
    <BusinessLoader>
      {({ business, posts }) => {
        const post = posts.find((candidate) => candidate.id === id);
        if (!business || (id && !post)) return <Redirect href="/business" />;
        return (
          <PostForm
            key={formVersion}
            business={business}
            post={post}
            baseValues={post ? toPostValues(post) : createNewPostValues(business, posts[0], now)}
            onStartOver={() => setFormVersion(formVersion + 1)}
          />
        );
      }}
    </BusinessLoader>
  );
}
