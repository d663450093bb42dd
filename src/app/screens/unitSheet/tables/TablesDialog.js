import {useState} from 'react';
import {View} from 'react-native';
import {Card, Options, Section, Text} from 'app/components';
import {Dialog} from 'app/dialogs';
import {useStoreValue} from 'app/providers';
import {createStyleHook} from 'app/theme';
import {getClusterTable, getCriticalTable, getFallTable, getHitLocationTables} from 'core/rules/referenceTables';

const DENSE_COLUMN_COUNT = 6;

const PAGES = [
    {value: 'location', title: 'Location', getTables: getHitLocationTables},
    {value: 'cluster', title: 'Cluster', getTables: () => [getClusterTable()]},
    {value: 'critical', title: 'Critical', getTables: () => [getCriticalTable()]},
    {value: 'fall', title: 'Fall', getTables: (configuration, rules) => [getFallTable(rules)]},
];

function Table({table: {title, columns, rows, note}}) {
    const styles = useStyles();
    const scale = columns.length > DENSE_COLUMN_COUNT ? 0.92 : undefined;
    const renderCells = (cells, isHeader) =>
        cells.map((cell, index) => (
            <Text key={index} variant="label" color={isHeader || index === 0 ? 'accent' : 'text'} align="center" isCompact scale={scale} style={styles.cell}>
                {cell}
            </Text>
        ));
    const describeRow = ([roll, ...cells]) => `${roll}. ${cells.map((cell, index) => `${columns[index + 1]}: ${cell}`).join(', ')}`;
    return (
        <Section title={title} note={note}>
            <Card>
                <View aria-hidden style={[styles.row, styles.shadedRow]}>
                    {renderCells(columns, true)}
                </View>
                {rows.map((row, index) => (
                    <View key={row[0]} accessible aria-label={describeRow(row)} style={[styles.row, index % 2 === 1 && styles.shadedRow]}>
                        {renderCells(row, false)}
                    </View>
                ))}
            </Card>
        </Section>
    );
}

export function TablesDialog() {
    const [page, setPage] = useState(PAGES[0].value);
    const {getTables} = PAGES.find(({value}) => value === page);
    const {tables, ruleSetName} = useStoreValue(({sheet, rules}) => ({tables: getTables(sheet.unit.configuration, rules), ruleSetName: rules.name}));
    const options = PAGES.map(({value, title}) => ({value, title}));
    return (
        <Dialog title="Tables" subtitle={`${ruleSetName} rules`} isTall header={<Options label="Table" options={options} value={page} onSelect={setPage} />}>
            {tables.map((table) => (
                <Table key={table.title} table={table} />
            ))}
        </Dialog>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    row: {flexDirection: 'row', alignItems: 'center', paddingVertical: 4, paddingHorizontal: 2},
    shadedRow: {backgroundColor: colors.raised},
    cell: {flex: 1},
}));
