// An in-memory react-native-blob-util with the stricter platform's behaviour for each call.

export const mockFiles = new Map<string, Buffer>();
const directories = new Set<string>();

function getParent(path: string) {
  return path.slice(0, path.lastIndexOf('/'));
}

function hasPath(path: string) {
  return mockFiles.has(path) || directories.has(path);
}

function readFile(path: string) {
  const content = mockFiles.get(path);
  if (!content) {
    throw new Error(`ENOENT: ${path}`);
  }
  return content;
}

function createFile(path: string, content: Buffer) {
  if (hasPath(path) || !directories.has(getParent(path))) {
    throw new Error(`Cannot create ${path}`);
  }
  mockFiles.set(path, content);
}

const fs = {
  dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
  exists: async path => hasPath(path),
  stat: async path => ({ size: readFile(path).length }),
  readFile: jest.fn(async (path, encoding) =>
    readFile(path).toString(encoding),
  ),
  writeFile: async (path, text) => createFile(path, Buffer.from(text)),
  slice: async (source, target, start, end) =>
    createFile(target, readFile(source).subarray(start, end)),
  cp: jest.fn(async (source, target) => createFile(target, readFile(source))),
  async mv(source, target) {
    createFile(target, readFile(source));
    mockFiles.delete(source);
  },
  async mkdir(path) {
    if (hasPath(path)) {
      throw new Error(`EEXIST: ${path}`);
    }
    for (let parent = path; parent; parent = getParent(parent)) {
      directories.add(parent);
    }
  },
  async ls(path) {
    if (!directories.has(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
    return [...mockFiles.keys(), ...directories]
      .filter(filePath => getParent(filePath) === path)
      .map(filePath => filePath.slice(path.length + 1));
  },
  async unlink(path) {
    for (const entry of [...mockFiles.keys(), ...directories]) {
      if (`${entry}/`.startsWith(`${path}/`)) {
        mockFiles.delete(entry);
        directories.delete(entry);
      }
    }
  },
};

/** A response of any status resolves, and its body is written to `path`. */
function createTask(path: string, requestHeaders: object) {
  const task: any = {};
  const promise = new Promise((resolve, reject) => {
    task.respond = (status, headers, body) => {
      createFile(path, Buffer.from(body));
      resolve({ info: () => ({ status, headers }) });
    };
    task.interrupt = () => {
      createFile(path, Buffer.from('%PDF-'));
      reject(new Error('Download interrupted.'));
    };
    task.cancel = () => reject(new Error('canceled'));
  });
  notifyTaskCreated(Object.assign(task, { requestHeaders }));
  return Object.assign(promise, {
    cancel: task.cancel,
    progress: listener => (task.emitProgress = listener),
  });
}

let notifyTaskCreated: (task: any) => void = () => {};

export function waitForDownloadTask() {
  return new Promise<any>(resolve => (notifyTaskCreated = resolve));
}

export const mockBlobUtil = {
  fs,
  ios: { excludeFromBackupKey: jest.fn() },
  config: ({ path }) => ({
    fetch: (_method, _url, headers) => createTask(path, headers),
  }),
};

export function resetMockFileSystem() {
  jest.clearAllMocks();
  mockFiles.clear();
  directories.clear();
  directories.add('/documents').add('/cache');
}
