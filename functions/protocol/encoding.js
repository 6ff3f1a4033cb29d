import { base64 } from '@scure/base';
import { decode, encode } from 'cborg';
import zipObject from 'lodash-es/zipObject.js';
import { z } from 'zod';

import { parseUntrusted } from './errors.js';

const CBOR_OPTIONS = { strict: true, allowIndefinite: false, allowUndefined: false };

const bytesSchema = z.instanceof(Uint8Array);
const textSchema = z.string().max(128);
const unsignedSchema = z.int().nonnegative();
const batterySchema = z.int().nullable();

const createFixedBytesSchema = byteCount => bytesSchema.refine(bytes => bytes.length === byteCount);

const decodeBase64 = text => parseUntrusted(() => base64.decode(text), 'Text is not valid base64');

/** A byte string on the wire, base64 in JavaScript. */
const base64Codec = z.codec(bytesSchema, z.string(), {
  decode: bytes => base64.encode(bytes),
  encode: decodeBase64,
});

/** An index into `names` on the wire, the name in JavaScript. */
const createEnumCodec = names =>
  z.codec(unsignedSchema, z.enum(names), {
    decode: index => names[index],
    encode: name => names.indexOf(name),
  });

/** An array in the order of `shape`'s keys on the wire, an object in JavaScript. */
const createStructCodec = shape => {
  const fieldNames = Object.keys(shape);
  return z.codec(z.array(z.unknown()).length(fieldNames.length), z.object(shape), {
    decode: values => zipObject(fieldNames, values),
    encode: struct => fieldNames.map(fieldName => struct[fieldName]),
  });
};

/** One of several structs. Its first field, `type`, is an index into the keys of `shapesByType`. */
const createUnionCodec = shapesByType =>
  z.union(
    Object.entries(shapesByType).map(([type, shape], index) =>
      createStructCodec({
        type: z.codec(z.literal(index), z.literal(type), {
          decode: () => type,
          encode: () => index,
        }),
        ...shape,
      }),
    ),
  );

const encodeCbor = (codec, value) => encode(codec.encode(value));

const decodeCbor = (codec, bytes) =>
  parseUntrusted(
    () => codec.decode(decode(bytes, CBOR_OPTIONS)),
    `${bytes.length} bytes are not CBOR of the expected structure`,
  );

export {
  base64Codec,
  batterySchema,
  bytesSchema,
  createEnumCodec,
  createFixedBytesSchema,
  createStructCodec,
  createUnionCodec,
  decodeBase64,
  decodeCbor,
  encodeCbor,
  textSchema,
  unsignedSchema,
};
