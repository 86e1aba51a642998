import { useRegionIndex } from '../../context/ReferenceDataContext';
import { getSidoShortName } from '../../domain/regions';
import {
  createSidoProfile,
  createWorkplaceProfile,
  resolveWorkplace,
  SIDO_CODES,
} from '../../domain/workplace';
import { describeWorkplaceScope } from '../../i18n/workplaceText';
import IconButton from '../common/IconButton';
import MenuRow from '../common/MenuRow';
import Notice from '../common/Notice';
import PickerField from '../common/PickerField';
import Section from '../common/Section';
import SegmentedControl from '../common/SegmentedControl';
import WorkplaceShortcuts from './WorkplaceShortcuts';

const toOption = (region) => ({ value: region.code, label: region.nameKo });

/** The cascading pickers for one workplace profile. */
const WorkplaceFields = ({ profile, onChange }) => {
  const regionIndex = useRegionIndex();
  const { sidoCode, sigunguCode, dongCode, station } = profile;
  const sidos = SIDO_CODES.map(regionIndex.resolveRegion).filter(Boolean);
  const dongs = sigunguCode ? regionIndex.getChildren(sigunguCode) : [];
  const workplace = resolveWorkplace(profile, regionIndex);

  const selectRegion = (code) =>
    onChange(createWorkplaceProfile({ region: regionIndex.resolveRegion(code) }, regionIndex));

  return (
    <>
      <Section title="시·도">
        <SegmentedControl
          label="시·도"
          options={sidos.map((sido) => ({ value: sido.code, label: getSidoShortName(sido) }))}
          value={sidoCode}
          onChange={(code) => code !== sidoCode && onChange(createSidoProfile(code))}
        />
      </Section>
      <Section title="시·군·구">
        <PickerField
          label="시·군·구"
          placeholder="직장이 있는 곳을 골라 주세요"
          options={regionIndex.getChildren(sidoCode).map(toOption)}
          value={sigunguCode}
          onChange={selectRegion}
        />
      </Section>
      <Section title="읍·면·동" isOptional>
        <PickerField
          label="읍·면·동"
          placeholder="선택 안 함"
          disabled={!sigunguCode}
          options={[{ value: null, label: '선택 안 함' }, ...dongs.map(toOption)]}
          value={dongCode}
          onChange={(code) => selectRegion(code ?? sigunguCode)}
        />
        {station && (
          <MenuRow
            icon="train-outline"
            title={`${station.name}역`}
            subtitle="직장까지 거리를 재는 기준점"
            accessory={
              <IconButton
                icon="close"
                label="역 선택 해제"
                color="secondary"
                onPress={() => selectRegion(dongCode)}
              />
            }
          />
        )}
      </Section>
      {workplace && <Notice text={describeWorkplaceScope(workplace)} />}
      <WorkplaceShortcuts selectedDongCode={dongCode} onSelect={selectRegion} />
    </>
  );
};

export default WorkplaceFields;
