/**
 * What <App> receives from its entry point, as the prop `services`.
 *
 * @typedef {object} Services
 * @property {() => Repository | Promise<Repository>} openRepository See repository.js.
 * @property {(options: {allowMultiple: boolean}) => Promise<PickedFile[]>} pickFiles Resolves to an empty array when the user cancels.
 * @property {(file: {name: string, text: string}) => Promise<boolean>} saveFile Resolves to false when the user cancels.
 * @property {ArchiveStorage} archiveStorage
 * @property {(isEnabled: boolean) => void} setKeepAwake
 *
 * @typedef {object} PickedFile
 * @property {string} name
 * @property {() => Promise<number>} getSize In bytes, without reading the content.
 * @property {() => Promise<Uint8Array>} readBytes
 * @property {() => Promise<void>} release Deletes any temporary copy. The receiver calls it once for every picked file.
 *
 * @typedef {object} ArchiveStorage Holds zip archives by id. The setting `archiveId` names the current one.
 * @property {(archiveId: string) => Promise<Uint8Array>} loadBytes
 * @property {(archiveId: string, bytes: Uint8Array) => Promise<void>} saveBytes
 * @property {(archiveId: string) => Promise<void>} removeBytes
 */
