import { Column, Row, Skeleton, SkeletonGroup } from '../../../components';
import { radius } from '../../../theme';

const CHIP_WIDTHS_BY_FIELD = [
  [140, 108],
  [64, 72, 56],
  [156, 68],
  [124, 68],
];

export function PreferencesSkeleton() {
  return (
    <SkeletonGroup>
      <Column gap="xl">
        {CHIP_WIDTHS_BY_FIELD.map((chipWidths, index) => (
          <Column key={index} gap="md">
            <Skeleton width={88} height={14} />
            <Row>
              {chipWidths.map(width => (
                <Skeleton
                  key={width}
                  width={width}
                  height={38}
                  borderRadius={radius.pill}
                />
              ))}
            </Row>
          </Column>
        ))}
      </Column>
    </SkeletonGroup>
  );
}
