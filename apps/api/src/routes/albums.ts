import { endpoints } from '@pgc/shared';
import { createAlbum, deleteAlbum, getAlbum, listAlbums } from '../features/albums/albums';
import { addAlbumPhotos, deleteAlbumPhoto, listAlbumPhotos } from '../features/albums/photos';
import type { Routes } from '../http/router';

export const albumRoutes: Routes = (router, ctx) => {
  router.serve(endpoints.createAlbum, ({ caller, params, body }) =>
    createAlbum(ctx, caller.userId, params.id, body),
  );
  router.serve(endpoints.listAlbums, ({ caller, params, query }) =>
    listAlbums(ctx, caller.userId, params.id, query.cursor),
  );
  router.serve(endpoints.getAlbum, ({ caller, params }) => getAlbum(ctx, caller.userId, params.id));
  router.serve(endpoints.deleteAlbum, ({ caller, params }) =>
    deleteAlbum(ctx, caller.userId, params.id),
  );
  router.serve(endpoints.listAlbumPhotos, ({ caller, params, query }) =>
    listAlbumPhotos(ctx, caller.userId, params.id, query),
  );
  router.serve(endpoints.addAlbumPhotos, ({ caller, params, body }) =>
    addAlbumPhotos(ctx, caller.userId, params.id, body.photo_ids),
  );
  router.serve(endpoints.deleteAlbumPhoto, ({ caller, params }) =>
    deleteAlbumPhoto(ctx, caller.userId, params.id),
  );
};
