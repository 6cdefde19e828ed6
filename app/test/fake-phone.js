/** A phone's files, photo library, picker and image shrinker, in the shapes that Expo's modules give. */

const { createHash } = require('node:crypto');
const { Platform } = require('react-native');

const phone = {};

function resetPhone() {
  Object.assign(phone, {
    files: new Map(),
    /** `{ id, filename, creationTime, album, isAllowed }` */
    assets: [],
    access: 'undetermined',
    answer: 'all',
    isDiskFull: false,
    shrunk: [],
  });
}

const uriOf = (parts) => parts.map((part) => part.uri ?? part).join('/');

class File {
  constructor(...parts) {
    this.uri = uriOf(parts);
    this.name = this.uri.split('/').at(-1);
  }
  get exists() {
    return phone.files.has(this.uri);
  }
  get size() {
    return phone.files.get(this.uri).length;
  }
  bytes = async () => new Uint8Array(phone.files.get(this.uri));
  digest = async () => createHash('sha256').update(phone.files.get(this.uri)).digest('hex');
  delete() {
    if (!phone.files.delete(this.uri)) throw new Error('Unable to delete: it does not exist');
  }
  async move(target, { overwrite = false } = {}) {
    if (target.exists && !overwrite) throw new Error('The destination already exists');
    phone.files.set(target.uri, phone.files.get(this.uri));
    this.delete();
    this.uri = target.uri;
  }
}

class Directory {
  exists = true;
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  create() {}
  list = () =>
    [...phone.files.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
}

const Paths = { cache: new Directory('file:///cache'), document: new Directory('file:///app') };

const permission = () => ({
  granted: phone.access === 'all' || phone.access === 'limited',
  accessPrivileges: phone.access === 'undetermined' ? 'none' : phone.access,
});

const visibleAssets = () =>
  phone.assets.filter(({ isAllowed }) => phone.access === 'all' || isAllowed);

class Query {
  found = visibleAssets();
  eq = () => this;
  orderBy = () => this;
  limit = (count) => Object.assign(this, { found: this.found.slice(0, count) });
  album = ({ id }) =>
    Object.assign(this, { found: this.found.filter(({ album }) => album === id) });
  exeForMetadata = async () => this.found;
}

class Album {
  constructor(id) {
    this.id = id;
  }
  static async getAlbumsMetadata() {
    if (Platform.OS === 'ios' && phone.access !== 'all')
      throw new Error('Unable to grant permissions');
    return [...new Set(visibleAssets().map(({ album }) => album))].map((id) => ({ id, title: id }));
  }
}

class Asset {
  constructor(id) {
    this.id = id;
  }
  async find() {
    const asset = visibleAssets().find(({ id }) => id === this.id);
    if (!asset) throw new Error(`Asset not found: ${this.id}`);
    return asset;
  }
  getUri = async () => `file:///library/${(await this.find()).filename}`;
  getCreationTime = async () => (await this.find()).creationTime;
}

/** Puts a photo in the library, and returns its asset. */
function addAsset(filename, bytes, details = {}) {
  const number = phone.assets.length + 1;
  const id =
    Platform.OS === 'ios'
      ? `ph://${number}/L0/001`
      : `content://media/external/images/media/${number}`;
  const asset = { id, filename, bytes, creationTime: null, album: 'Camera', ...details };
  phone.assets.push(asset);
  phone.files.set(`file:///library/${filename}`, bytes);
  return asset;
}

/** The picker copies each photo into the cache. Android's hides its name and id. */
function pickerResult(assets) {
  const copies = assets.map(({ id, filename, bytes }, index) => {
    const uri = `file:///cache/ImagePicker/${phone.files.size}.jpeg`;
    phone.files.set(uri, bytes);
    const identity =
      Platform.OS === 'ios'
        ? { assetId: id.replace('ph://', ''), fileName: filename }
        : { assetId: null, fileName: `${18 + index}.jpg` };
    return { uri, fileSize: bytes.length, ...identity };
  });
  return { canceled: false, assets: copies };
}

function manipulate(uri, bounds) {
  const saveAsync = async () => {
    if (phone.isDiskFull && Platform.OS === 'ios')
      throw new Error('You can’t save the file because the volume is out of space.');
    const saved = `file:///cache/ImageManipulator/${phone.shrunk.push(bounds)}.jpg`;
    // Android's module ignores what `Bitmap.compress` returns, so a cut-off file counts as saved.
    const end = Buffer.from(phone.isDiskFull ? [] : [0xff, 0xd9]);
    phone.files.set(saved, Buffer.concat([phone.files.get(uri).subarray(0, 20), end]));
    return { uri: saved, width: 2048, height: 1536 };
  };
  return { renderAsync: async () => ({ saveAsync, release() {} }), release() {} };
}

module.exports = {
  phone,
  resetPhone,
  addAsset,
  pickerResult,
  fileSystem: { File, Directory, Paths },
  manipulator: { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } },
  mediaLibrary: {
    Album,
    Asset,
    Query,
    AssetField: { MEDIA_TYPE: 'mediaType', MODIFICATION_TIME: 'modificationTime' },
    MediaType: { IMAGE: 'image' },
    addListener: () => ({ remove() {} }),
    getPermissionsAsync: async () => permission(),
    async requestPermissionsAsync() {
      phone.access = phone.answer;
      return permission();
    },
    async presentPermissionsPicker() {
      for (const asset of phone.assets) asset.isAllowed = true;
    },
  },
};
