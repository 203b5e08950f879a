//! Finds a sheet's header row and decides which column holds which field.

use std::cmp::Reverse;
use std::collections::{BTreeMap, BTreeSet};
use std::iter;

use super::fields::FieldDefinition;
use super::file::{MAX_DATA_ROWS, MAX_HEADER_ROWS, Sheet, SheetRow, build_row_count_error};
use super::models::{ColumnMapping, IgnoredColumn, ImportField, RecognisedColumn};
use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_HEADER_CHARACTERS: usize = 80;
const PASSWORD_WORDS: [&str; 5] = ["password", "passwd", "passcode", "passphrase", "pwd"];

pub struct Layout {
    pub header_row_number: usize,
    /// Fields that several columns match equally well.
    pub ambiguous_fields: BTreeSet<ImportField>,
    definitions: &'static [FieldDefinition],
    headers: Vec<String>,
    column_indexes: BTreeMap<ImportField, usize>,
}

impl Layout {
    /// Also removes the header, and the title rows above it, from `sheet`.
    pub fn extract_from_sheet(
        sheet: &mut Sheet,
        definitions: &'static [FieldDefinition],
        mapping: &ColumnMapping,
    ) -> ApiResult<Self> {
        let header_index = find_header_index(sheet, definitions)?;
        let header = &sheet.rows[header_index];
        let mut layout = Self {
            header_row_number: header.number,
            ambiguous_fields: BTreeSet::new(),
            definitions,
            headers: header.cells.iter().map(truncate_header).collect(),
            column_indexes: BTreeMap::new(),
        };
        layout.assign_mapped_columns(mapping)?;
        layout.assign_matching_columns();

        sheet.rows.drain(..=header_index);
        match sheet.rows.len() {
            0 => Err(ApiError::new(
                ErrorCode::InvalidFileFormat,
                "This file has no rows under its headings.",
                format!("file has no data after header row {}", layout.header_row_number),
            )),
            1..=MAX_DATA_ROWS => Ok(layout),
            _ => Err(build_row_count_error()),
        }
    }

    fn assign_mapped_columns(&mut self, mapping: &ColumnMapping) -> ApiResult<()> {
        for (&field, &index) in &mapping.0 {
            let is_known_field = self.definitions.iter().any(|definition| definition.field == field);
            let is_usable_column = self.headers.get(index).is_some_and(|header| !is_password_header(header));
            if !is_known_field || !is_usable_column || self.is_assigned(index) {
                let detail = format!("mapping cannot assign column {index} to field {field:?}");
                return Err(ApiError::invalid_field(
                    "mapping",
                    "That column can't be used. Choose another.",
                    detail,
                ));
            }
            self.column_indexes.insert(field, index);
        }
        Ok(())
    }

    fn assign_matching_columns(&mut self) {
        for definition in self.definitions {
            if self.has_column(definition.field) {
                continue;
            }
            let mut matches: Vec<_> = (0..self.headers.len())
                .filter(|index| !self.is_assigned(*index))
                .filter_map(|index| Some((get_match_rank(definition, &self.headers[index])?, index)))
                .collect();
            matches.sort_unstable();
            match matches[..] {
                [] => {}
                [(best_rank, _), (next_rank, _), ..] if best_rank == next_rank => {
                    self.ambiguous_fields.insert(definition.field);
                }
                [(_, index), ..] => {
                    self.column_indexes.insert(definition.field, index);
                }
            }
        }
    }

    fn is_assigned(&self, index: usize) -> bool {
        self.column_indexes.values().any(|assigned_index| *assigned_index == index)
    }

    pub fn has_column(&self, field: ImportField) -> bool {
        self.column_indexes.contains_key(&field)
    }

    pub fn get_column_index(&self, field: ImportField) -> Option<usize> {
        self.column_indexes.get(&field).copied()
    }

    pub fn count_columns(&self) -> usize {
        self.headers.len()
    }

    pub fn get_label(&self, field: ImportField) -> &'static str {
        let definition = self.definitions.iter().find(|definition| definition.field == field);
        definition.map_or("", |definition| definition.label)
    }

    /// The field's header in the file, or its label if it has no column.
    pub fn get_header(&self, field: ImportField) -> &str {
        self.get_column_index(field).map_or(self.get_label(field), |index| &self.headers[index])
    }

    pub fn list_recognised_columns(&self) -> Vec<RecognisedColumn> {
        let mut columns: Vec<_> = self
            .column_indexes
            .iter()
            .map(|(&field, &index)| RecognisedColumn {
                index,
                header: self.headers[index].clone(),
                field,
                label: self.get_label(field),
            })
            .collect();
        columns.sort_unstable_by_key(|column| column.index);
        columns
    }

    pub fn list_ignored_columns(&self) -> Vec<IgnoredColumn> {
        self.headers
            .iter()
            .enumerate()
            .filter(|(index, header)| !header.is_empty() && !self.is_assigned(*index))
            .map(|(index, header)| IgnoredColumn {
                index,
                header: header.clone(),
                is_password: is_password_header(header),
            })
            .collect()
    }
}

/// The first of the leading rows that matches the most fields, and then has the most cells.
fn find_header_index(sheet: &Sheet, definitions: &[FieldDefinition]) -> ApiResult<usize> {
    let score_row = |row: &SheetRow| {
        let is_matched = |definition: &&FieldDefinition| {
            row.cells.iter().any(|cell| get_match_rank(definition, cell).is_some())
        };
        (
            definitions.iter().filter(is_matched).count(),
            row.cells.iter().filter(|cell| !cell.is_empty()).count(),
        )
    };
    let leading_rows = sheet.rows.iter().take(MAX_HEADER_ROWS).enumerate();
    leading_rows
        // Headers are sent back to the client. A row with an email address is data, and may hold a password.
        .filter(|(_, row)| !row.cells.as_slice().contains('@'))
        .map(|(index, row)| (score_row(row), Reverse(index)))
        .filter(|((match_count, cell_count), _)| *match_count > 0 || *cell_count > 1)
        .max()
        .map(|(_, Reverse(index))| index)
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::InvalidFileFormat,
                "This file has no row of column headings. Add one, or start from the template.",
                format!("file has no header in its first {MAX_HEADER_ROWS} rows"),
            )
        })
}

/// Lower is better: 0 for the label, then the aliases in order.
fn get_match_rank(definition: &FieldDefinition, header: &str) -> Option<usize> {
    let header = normalize_header(header);
    iter::once(&definition.label)
        .chain(definition.aliases)
        .position(|alias| normalize_header(alias) == header)
}

fn is_password_header(header: &str) -> bool {
    let header = normalize_header(header);
    PASSWORD_WORDS.iter().any(|word| header.contains(word))
}

fn normalize_header(header: &str) -> String {
    truncate_header(header).to_lowercase().chars().filter(|character| character.is_alphanumeric()).collect()
}

fn truncate_header(header: &str) -> String {
    header.chars().take(MAX_HEADER_CHARACTERS).collect()
}
