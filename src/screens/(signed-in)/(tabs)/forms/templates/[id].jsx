import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Row from "#atoms/Row";
import { describeRule } from "#core/forms/descriptions.js";
import ActionTiles from "#molecules/ActionTiles";
import InlineMessage from "#molecules/InlineMessage";
import ListRow from "#molecules/ListRow";
import QueryState from "#molecules/QueryState";
import ReasonDialog from "#molecules/ReasonDialog";
import SectionCard from "#molecules/SectionCard";
import Screen from "#shell/Screen";
import { FIELD_TYPE_ICONS } from "#src/components/molecules/forms/fieldTypes.js";
import { useFormat } from "#src/hooks/useFormat.js";
import { withPermission } from "#src/shell/withPermission.jsx";
import { useNode, usePermission, useRestaurant, useRestaurants } from "#src/store/session.js";
import { useTemplate, useTemplateAction } from "../api.js";
import { openAssignScreen, openTemplateEditor, startForm } from "../navigation.js";

const TemplateDetail = ({ template }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, nodeId, fields } = template;
  const runAction = useTemplateAction();
  const [isVoiding, setIsVoiding] = useState(false);
  // The selected restaurant if the template applies there, and otherwise the first one where it does.
  const restaurant = [useRestaurant(), ...useRestaurants()].find(
    ({ type, path }) => type === "restaurant" && path.includes(nodeId),
  );
  const isInScope = Boolean(useNode(nodeId));
  const canAssign = usePermission("forms.assign");
  const canFill = usePermission("forms.fill") && Boolean(restaurant) && (canAssign || !template.confidential);
  const canCopy = usePermission("forms.edit");
  const canEdit = canCopy && isInScope && !template.voidedAt;

  const tiles = [
    canFill && { icon: "clipboard-outline", label: t("forms.fillNow"), onPress: () => startForm(id, restaurant.id) },
    canAssign && {
      icon: "person-add-outline",
      label: t("forms.assign.submit"),
      onPress: () => openAssignScreen({ templateId: id, nodeId: restaurant?.id }),
    },
    canEdit && { icon: "create-outline", label: t("edit"), onPress: () => openTemplateEditor({ id }) },
    canCopy && {
      icon: "copy-outline",
      label: t("forms.templates.copy"),
      onPress: () => openTemplateEditor({ copyId: id }),
    },
  ];
  const describeField = (field) =>
    [t(`forms.types.${field.type}`), field.required && t("forms.required"), describeRule(field, { t, format })]
      .filter(Boolean)
      .join(" · ");

  return (
    <>
      {template.voidedAt ? (
        <InlineMessage tone="neutral" text={`${t("voided")}: ${template.voidReason}`} />
      ) : (
        <ActionTiles actions={tiles} />
      )}
      {template.confidential && <InlineMessage icon="lock-closed-outline" text={t("forms.builder.confidentialHint")} />}
      {canCopy && !isInScope && <InlineMessage tone="neutral" text={t("forms.templates.inheritedHint")} />}
      <SectionCard title={t("forms.builder.questions")} total={fields.length}>
        {fields.map((field) => (
          <ListRow
            key={field.key}
            icon={FIELD_TYPE_ICONS[field.type]}
            title={field.label}
            subtitle={describeField(field)}
          />
        ))}
      </SectionCard>
      {canEdit && (
        <Row>
          <Button variant="danger" label={t("void")} onPress={() => setIsVoiding(true)} />
        </Row>
      )}
      {isVoiding && (
        <ReasonDialog
          title={template.title}
          message={t("forms.templates.voidHint")}
          onConfirm={(reason) => runAction(id, "void", { reason })}
          onClose={() => setIsVoiding(false)}
        />
      )}
    </>
  );
};

const TemplateScreen = () => {
  const { t } = useTranslation();
  const query = useTemplate(useLocalSearchParams().id);
  return (
    <Screen
      title={query.data?.title ?? t("forms.templates.title")}
      subtitle={query.data && t("forms.templates.version", { version: query.data.version })}
      width="form"
    >
      <QueryState query={query}>{(template) => <TemplateDetail template={template} />}</QueryState>
    </Screen>
  );
};

export default withPermission(["forms.assign", "forms.edit"], TemplateScreen);
