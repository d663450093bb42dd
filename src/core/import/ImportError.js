/** A reason why a picked file, an archive or a backup is refused. The app turns `code` and `values` into a sentence for the player. */
export class ImportError extends Error {
    constructor(code, values = {}) {
        super(`${code} ${JSON.stringify(values)}`);
        this.name = 'ImportError';
        this.code = code;
        this.values = values;
    }
}
