import Row from "#atoms/Row";
import Tag from "#atoms/Tag";

/** A wrapping line of tags, such as a table cell. `tags` are Tag props; falsy entries are skipped. */
const TagList = ({ tags }) => (
  <Row gap={6} wrap>
    {tags.filter(Boolean).map((tag) => (
      <Tag key={tag.label} {...tag} />
    ))}
  </Row>
);

export default TagList;
