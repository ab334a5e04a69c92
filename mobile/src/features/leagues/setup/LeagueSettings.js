import { GROUP_LABELS, listGroupCounts, SPLIT_METHODS } from '@takkyu/core/leagues/groups.js';
import { countPairings, listRounds } from '@takkyu/core/leagues/orderOfPlay.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import EqualColumns from '../../../components/EqualColumns';
import SelectInput from '../../../components/form/SelectInput';
import PhraseRow from '../../../components/PhraseRow';
import RadioGroup from '../../../components/RadioGroup';
import SectionLabel from '../../../components/SectionLabel';
import { useMatchLabels } from '../../matches/useMatchLabels';
import BestOfInput from '../../scoreboard/components/BestOfInput';
import { countUsableTables } from './setupValues';

const GroupPreview = ({ label, players, tableCount }) => {
  const { t } = useTranslation();
  const { listNames } = useMatchLabels();
  return (
    <Card accessible>
      <AppText variant="strong">
        {label ? t('leagues.labelled', { label }) : t('leagues.title')}
      </AppText>
      <PhraseRow
        phrases={listNames(players)}
        separator={t('common.listSeparator')}
        variant="detail"
      />
      <AppText variant="caption" color="accentText">
        {t('leagues.setup.size', {
          matchCount: countPairings(players.length),
          roundCount: listRounds(players.length, tableCount).length,
        })}
      </AppText>
    </Card>
  );
};

/** The split, tables and match length. `input` is `values` after `toLeaguesInput`. */
const LeagueSettings = ({ values, input: { groups, tableCount }, onChange }) => {
  const { t } = useTranslation();
  const groupCounts = listGroupCounts(values.players.length);
  const tableCounts = Array.from({ length: countUsableTables(groups) }, (_, index) => index + 1);
  const isSplit = groups.length > 1;
  const toOption = (count) => ({ value: count, label: String(count) });

  return (
    <>
      <EqualColumns>
        {groupCounts.at(-1) > 1 && (
          <SelectInput
            label={t('leagues.setup.groupCount')}
            options={groupCounts.map(toOption)}
            value={groups.length}
            onChange={(groupCount) => onChange({ groupCount })}
          />
        )}
        <SelectInput
          label={isSplit ? t('leagues.setup.tablesEach') : t('leagues.setup.tables')}
          options={tableCounts.map(toOption)}
          value={tableCount}
          onChange={(count) => onChange({ tableCount: count })}
        />
      </EqualColumns>
      {isSplit && (
        <Column>
          <SectionLabel>{t('leagues.setup.splitMethod')}</SectionLabel>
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
        </Column>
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
