import {once} from 'node:events';
import {connect, createServer} from 'node:http2';
import protobuf from 'protobufjs';

const LISTEN_PATH = '/google.firestore.v1.Firestore/Listen';

/** A gRPC frame starts with a compression flag and a 32-bit length. */
const FRAME_HEADER_SIZE = 5;

// The fields of google/firestore/v1/firestore.proto that identify a target.
const ListenRequest = protobuf
  .parse(
    `syntax = "proto3";
    message Target { int32 target_id = 5; }
    message ListenRequest {
      string database = 1;
      Target add_target = 2;
      int32 remove_target = 3;
    }`,
  )
  .root.lookupType('ListenRequest');

function encodeFrame(listenRequest) {
  const message = ListenRequest.encode(listenRequest).finish();
  const header = Buffer.alloc(FRAME_HEADER_SIZE);
  header.writeUInt32BE(message.length, 1);
  return Buffer.concat([header, message]);
}

function readFrames(stream, onFrame) {
  let buffer = Buffer.alloc(0);
  stream.on('data', data => {
    buffer = Buffer.concat([buffer, data]);
    while (buffer.length >= FRAME_HEADER_SIZE) {
      const frameSize = FRAME_HEADER_SIZE + buffer.readUInt32BE(1);
      if (buffer.length < frameSize) {
        return;
      }
      onFrame(buffer.subarray(0, frameSize));
      buffer = buffer.subarray(frameSize);
    }
  });
}

function forwardRequests(deviceStream, serverStream, isListenStream) {
  const removalsByTargetId = new Map();

  function trackTarget(frame) {
    const {database, addTarget, removeTarget} = ListenRequest.decode(
      frame.subarray(FRAME_HEADER_SIZE),
    );
    if (addTarget) {
      const {targetId} = addTarget;
      removalsByTargetId.set(targetId, {database, removeTarget: targetId});
    } else {
      removalsByTargetId.delete(removeTarget);
    }
  }

  function endServerStream() {
    if (serverStream.writable) {
      const frames = [...removalsByTargetId.values()].map(encodeFrame);
      serverStream.end(Buffer.concat(frames));
    }
  }

  readFrames(deviceStream, frame => {
    if (isListenStream) {
      trackTarget(frame);
    }
    serverStream.write(frame);
  });
  deviceStream
    .on('end', endServerStream)
    .on('close', endServerStream)
    .on('error', endServerStream);
}

/** Reads the response to its end, also after the device has disconnected. */
function forwardResponses(serverStream, deviceStream) {
  const ifConnected = forward => value =>
    deviceStream.writable && forward(value);

  serverStream
    .on(
      'response',
      ifConnected(headers => {
        const endStream = 'grpc-status' in headers;
        deviceStream.respond(headers, {endStream, waitForTrailers: !endStream});
      }),
    )
    .on(
      'data',
      ifConnected(data => deviceStream.write(data)),
    )
    .on(
      'trailers',
      ifConnected(trailers => {
        deviceStream.on('wantTrailers', () =>
          deviceStream.sendTrailers(trailers),
        );
        deviceStream.end();
      }),
    )
    .on('error', error => deviceStream.destroy(error));
}

/**
 * Forwards gRPC calls to the Firestore emulator at `host` and `port`, and removes
 * the targets of a Listen stream before it ends. The emulator notifies listeners
 * inside a commit. If a stream with targets ends meanwhile, any test's commit
 * fails with CANCELLED or UNKNOWN. Resolves to `{port, close}`.
 */
export async function startFirestoreRelay({host, port}) {
  const connection = connect(`http://${host}:${port}`);
  const relay = createServer().on('stream', (deviceStream, headers) => {
    const serverStream = connection.request(headers);
    const isListenStream = headers[':path'] === LISTEN_PATH;
    forwardRequests(deviceStream, serverStream, isListenStream);
    forwardResponses(serverStream, deviceStream);
  });
  await once(relay.listen(0, host), 'listening');

  return {
    port: relay.address().port,

    /** Resolves after the emulator has ended every stream. */
    close() {
      relay.removeAllListeners('stream').close();
      return new Promise(resolve => connection.close(resolve));
    },
  };
}
