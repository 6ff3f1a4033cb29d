import { createServer } from 'node:http';

import express from 'express';
import sharp from 'sharp';

import { HOST } from '../../dev/addresses.js';
import { closeHttpServer, listenOnLoopback } from '../../dev/loopbackServer.js';

/** An image of a camera's size, different on each call. */
const createNoiseImage = () =>
  sharp({
    create: {
      width: 1280,
      height: 960,
      channels: 3,
      noise: { type: 'gaussian', mean: 128, sigma: 10 },
    },
  });

const createJpegBase64 = async () =>
  (await createNoiseImage().jpeg().toBuffer()).toString('base64');

/** Signs `userId` in to the Auth emulator. */
const requestIdToken = async ({ auth, projectId }, { userId }) => {
  const response = await fetch(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}` +
      '/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken',
    {
      method: 'POST',
      headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
      body: JSON.stringify({
        token: await auth.createCustomToken(userId),
        targetProjectId: projectId,
      }),
    },
  );
  return (await response.json()).idToken;
};

/** Requests `photoUrl` from the getPhoto function over HTTP. */
const fetchPhoto = async ({ functions }, photoUrl, idToken) => {
  const httpServer = createServer(express().use(functions.getPhoto));
  const port = await listenOnLoopback(httpServer);
  try {
    const response = await fetch(`http://${HOST}:${port}/${new URL(photoUrl).search}`, {
      headers: idToken ? { Authorization: `Bearer ${idToken}` } : {},
    });
    const body = Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body };
  } finally {
    await closeHttpServer(httpServer);
  }
};

export { createJpegBase64, createNoiseImage, fetchPhoto, requestIdToken };
