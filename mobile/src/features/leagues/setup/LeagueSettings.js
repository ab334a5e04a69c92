import { GROUP_LABELS, listGroupCounts, SPLIT_METHODS } from '@takkyu/core/leagues/groups.js';
import { countPairings, listRounds } from '@takkyu/core/leagues/orderOfPlay.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import SelectInput from '../../../components/form/SelectInput';
import RadioGroup from '../../../components/RadioGroup';
import Row from '../../../components/Row';
import { useFormat } from '../../../i18n/useFormat';
import BestOfInput from '../../scoreboard/components/BestOfInput';
import { countUsableTables } from './setupValues';

const GroupPreview = ({ label, players, tableCount }) => {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  return (
    <Card accessible>
      <AppText variant="strong">
        {label ? t('leagues.labelled', { label }) : t('leagues.title')}
      </AppText>
      <AppText variant="detail">
        {players.map(({ displayName }) => formatName(displayName)).join(t('common.listSeparator'))}
      </AppText>
      <AppText variant="caption" color="accentText">
        {t('leagues.setup.size', {
          matchCount: countPairings(players.length),
          roundCount: listRounds(players.length, tableCount).length,
        })}
      </AppText>
    </Card>
  );
};

/** The setup's second step. `input` is `values` after `toLeaguesInput`. */
const LeagueSettings = ({ values, input: { groups, tableCount }, onChange }) => {
  const { t } = useTranslation();
  const groupCounts = listGroupCounts(values.players.length);
  const tableCounts = Array.from({ length: countUsableTables(groups) }, (_, index) => index + 1);
  const isSplit = groups.length > 1;
  const toOption = (count) => ({ value: count, label: String(count) });

  return (
    <>
      <Row>
        {groupCounts.at(-1) > 1 && (
          <Column fill>
            <SelectInput
              label={t('leagues.setup.groupCount')}
              options={groupCounts.map(toOption)}
              value={groups.length}
              onChange={(groupCount) => onChange({ groupCount })}
            />
          </Column>
        )}
        <Column fill>
          <SelectInput
            label={isSplit ? t('leagues.setup.tablesEach') : t('leagues.setup.tables')}
            options={tableCounts.map(toOption)}
            value={tableCount}
            onChange={(count) => onChange({ tableCount: count })}
          />
        </Column>
      </Row>
      {isSplit && (
        <RadioGroup
          label={t('leagues.setup.splitMethod')}
          options={SPLIT_METHODS.map((value) => ({
            value,
            label: t(`leagues.setup.methods.${value}.label`),
            hint: t(`leagues.setup.methods.${value}.hint`),
          }))}
          value={values.splitMethod}
          onChange={(splitMethod) => onChange({ splitMethod })}
        />
      )}
      <BestOfInput value={values.bestOf} onChange={(bestOf) => onChange({ bestOf })} />
      {groups.map((players, index) => (
        <GroupPreview
          key={index}
          label={isSplit && GROUP_LABELS[index]}
          players={players}
          tableCount={tableCount}
        />
      ))}
    </>
  );
};

export default LeagueSettings;
