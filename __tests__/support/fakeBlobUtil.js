// react-native-blob-util's `fs` over a real temporary directory, with the errors of its source.
const nodeFs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const containerDirectory = nodeFs.mkdtempSync(path.join(os.tmpdir(), 'sayfa-container-'));

const fs = {
  dirs: {
    CacheDir: path.join(containerDirectory, 'Caches'),
    DocumentDir: path.join(containerDirectory, 'Documents'),
    PictureDir: path.join(containerDirectory, 'Pictures'),
  },
  exists: async filePath => nodeFs.existsSync(filePath),
  ls: directoryPath => nodeFs.promises.readdir(directoryPath),
  readFile: (filePath, encoding) => nodeFs.promises.readFile(filePath, encoding),
  unlink: filePath => nodeFs.promises.rm(filePath, { recursive: true }),
  async mv(sourcePath, destinationPath) {
    nodeFs.copyFileSync(sourcePath, destinationPath, nodeFs.constants.COPYFILE_EXCL);
    nodeFs.rmSync(sourcePath);
  },
  async writeFile(filePath, data, encoding) {
    nodeFs.mkdirSync(path.dirname(filePath), { recursive: true });
    nodeFs.writeFileSync(filePath, data, encoding);
  },
};

/** Creates a file at a path relative to the app container and returns its absolute path. */
async function createContainerFile(relativePath) {
  const filePath = path.join(containerDirectory, relativePath);
  await fs.writeFile(filePath, 'content', 'utf8');
  return filePath;
}

function removeContainer() {
  nodeFs.rmSync(containerDirectory, { recursive: true, force: true });
}

module.exports = { fs, createContainerFile, removeContainer };
