use crate::errors::{DomainResult, EventError, ResourceKind};
use crate::limits::Limit;
use crate::model::{Field, FieldId, Tournament};
use crate::setup::{check_unreferenced, parse_unique_name};

pub fn add_field(tournament: &mut Tournament, id: FieldId, name: &str) -> DomainResult<()> {
    push_field(&mut tournament.event.venue.fields, id, "name", name)
}

pub fn rename_field(tournament: &mut Tournament, id: FieldId, name: &str) -> DomainResult<()> {
    let name = parse_field_name(&tournament.event.venue.fields, id, "name", name)?;
    tournament.get_field_mut(id)?.name = name;
    Ok(())
}

pub fn delete_field(tournament: &mut Tournament, id: FieldId) -> DomainResult<()> {
    tournament.get_field(id)?;
    check_unreferenced(tournament, ResourceKind::Field, |game| {
        game.time_slot.is_some_and(|slot| slot.field_id == id)
    })?;
    for division in &mut tournament.divisions {
        // An empty list would allow the division on every field, whatever its size.
        if division.field_ids == [id] {
            let division_id = division.id;
            return Err(EventError::LastAllowedField { division_id }.into());
        }
        division.field_ids.retain(|field_id| *field_id != id);
    }
    for game in &mut tournament.games {
        game.previous_time_slot.take_if(|slot| slot.field_id == id);
    }
    tournament.event.venue.fields.retain(|field| field.id != id);
    Ok(())
}

/// Appends a field. `name_path` is the position of `name` in the request, for refusals.
pub(super) fn push_field(
    fields: &mut Vec<Field>,
    id: FieldId,
    name_path: &str,
    name: &str,
) -> DomainResult<()> {
    Limit::FieldCount.check(fields.len() + 1)?;
    let name = parse_field_name(fields, id, name_path, name)?;
    fields.push(Field { id, name });
    Ok(())
}

fn parse_field_name(
    fields: &[Field],
    id: FieldId,
    name_path: &str,
    name: &str,
) -> DomainResult<String> {
    let other_fields = fields.iter().filter(|other| other.id != id);
    parse_unique_name(name_path, name, other_fields.map(|other| &other.name))
}
