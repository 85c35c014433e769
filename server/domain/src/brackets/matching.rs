//! Minimum-cost perfect matching.

/// Returns the column for each row of the square matrix `costs` that minimizes the total cost.
///
/// Rows are matched one at a time along the cheapest augmenting path, found with Bellman-Ford.
pub(super) fn find_cheapest_matching(costs: &[Vec<i64>]) -> Vec<usize> {
    let size = costs.len();
    let mut column_by_row: Vec<usize> = Vec::with_capacity(size);
    for new_row in 0..size {
        // The cheapest path from `new_row` to each column, and the row that precedes the column.
        let mut distances = costs[new_row].clone();
        let mut previous_rows = vec![new_row; size];
        let mut has_improved = true;
        while has_improved {
            has_improved = false;
            for (row, &matched_column) in column_by_row.iter().enumerate() {
                let row_distance = distances[matched_column] - costs[row][matched_column];
                for (column, cost) in costs[row].iter().enumerate() {
                    if row_distance + cost < distances[column] {
                        distances[column] = row_distance + cost;
                        previous_rows[column] = row;
                        has_improved = true;
                    }
                }
            }
        }

        let mut column = (0..size)
            .filter(|column| !column_by_row.contains(column))
            .min_by_key(|column| distances[*column])
            .expect("a square matrix has a free column for each unmatched row");
        while previous_rows[column] != new_row {
            column = std::mem::replace(&mut column_by_row[previous_rows[column]], column);
        }
        column_by_row.push(column);
    }
    column_by_row
}
