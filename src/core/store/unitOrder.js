/** Where new units go in the list, and which duplicate suffix they get. */
import {getDesignName} from 'core/rules/names';
import {getNextNumber, updateUnit} from 'core/sheet/rows';

/** Gives each sheet a new id, the next position after `summaries`, and the lowest copy number that its design has free. */
export function assignListIdentities(sheets, summaries, createId) {
    const designNames = new Set(sheets.map((sheet) => getDesignName(sheet.unit)));
    const getCopyKey = (designName, copyNumber) => `${copyNumber} ${designName}`;
    const copyKeys = new Set(
        summaries.filter(({designName}) => designNames.has(designName)).map(({designName, copyNumber}) => getCopyKey(designName, copyNumber)),
    );
    const firstSortOrder = getNextNumber(summaries, 'sortOrder');
    return sheets.map((sheet, index) => {
        const designName = getDesignName(sheet.unit);
        // A restored unit keeps its number when that is free.
        let copyNumber = copyKeys.has(getCopyKey(designName, sheet.unit.copyNumber)) ? 1 : sheet.unit.copyNumber;
        while (copyKeys.has(getCopyKey(designName, copyNumber))) {
            copyNumber += 1;
        }
        copyKeys.add(getCopyKey(designName, copyNumber));
        return updateUnit(sheet, {id: createId(), copyNumber, sortOrder: firstSortOrder + index});
    });
}

/** Returns `summaries` with the unit `unitId` at `targetIndex`. The positions keep their `sortOrder`, and unmoved units their identity. */
export function moveSummary(summaries, unitId, targetIndex) {
    const reordered = summaries.filter(({id}) => id !== unitId);
    reordered.splice(targetIndex, 0, ...summaries.filter(({id}) => id === unitId));
    return reordered.map((summary, index) => (summary === summaries[index] ? summary : {...summary, sortOrder: summaries[index].sortOrder}));
}
